function isStillScheduled(notification) {
  return (
    notification.current_lifecycle_status === 'confirmed' &&
    notification.current_starts_at.getTime() === Date.parse(notification.booking_snapshot.starts_at)
  );
}

/** @type {Record<string, import('./index.js').NotificationType>} */
export const reminderNotifications = {
  // data: free_cancellation_until, while that is ahead
  booking_reminder: {
    client: ({ data, formatTime, guide, title, startTime }) => [
      'Your trip is coming up',
      `${title} with ${guide} starts ${startTime}.`,
      data.free_cancellation_until &&
        `You can cancel for free until ${formatTime(data.free_cancellation_until)}.`,
    ],
    isApplicable: isStillScheduled,
    email: { hasMeetingPoint: true },
  },
};
