function isStillScheduled(notification) {
  return (
    notification.current_lifecycle_status === 'confirmed' &&
    notification.current_starts_at.getTime() === Date.parse(notification.booking_snapshot.starts_at)
  );
}

/** @type {Record<string, import('./index.js').NotificationType>} */
export const reminderNotifications = {
  booking_reminder: {
    client: ({ guide, title, startTime }) => [
      'Your trip is coming up',
      `${title} with ${guide} starts ${startTime}.`,
    ],
    isApplicable: isStillScheduled,
    email: { hasMeetingPoint: true },
  },
};
