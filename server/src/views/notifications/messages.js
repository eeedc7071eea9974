/** @type {Record<string, import('./index.js').NotificationType>} */
export const messageNotifications = {
  // data: message
  guide_message: {
    client: ({ guide, trip }) => [`Message from ${guide}`, `About ${trip}.`],
    // A push shows only its first lines, and here the message is the whole event.
    isMessageFirst: true,
  },
};
