/** @type {Record<string, import('./index.js').NotificationType>} */
export const catalogNotifications = {
  // data: meeting_point_name
  meeting_point_changed: {
    client: ({ guide, trip, data }) => [
      'Your meeting point has changed',
      `${guide} updated where to meet for ${trip}.`,
      data.meeting_point_name && `Meet at ${data.meeting_point_name}.`,
      'Check the map and the directions before you set out.',
    ],
    isApplicable: ({ current_lifecycle_status: status }) =>
      ['pending', 'confirmed'].includes(status),
    email: { hasMeetingPoint: true, hasCalendarFile: true },
  },
};
