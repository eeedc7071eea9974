import { getProfileUrl } from '../../domain/urls.js';

/** @type {Record<string, import('./index.js').NotificationType>} */
export const reviewNotifications = {
  review_prompt: {
    client: ({ guide, title }) => [
      'How was your trip?',
      `Tell others about ${title} with ${guide}. It takes a minute.`,
    ],
    getTarget: (notification) => ({ target: notification.has_review ? 'booking' : 'review_form' }),
    email: { actionLabels: { client: 'Write a review' } },
  },

  // data: rating
  review_received: {
    guide: ({ data, client, title }) => [
      `New ${data.rating}-star review`,
      `${client} reviewed ${title}.`,
    ],
    getTarget: () => ({ target: 'reviews' }),
  },

  review_replied: {
    client: ({ guide, title }) => [
      `${guide} replied to your review`,
      `See what they wrote about ${title}.`,
    ],
    getTarget: () => ({ target: 'reviews' }),
    email: {
      // The author of an outside booking's review may not read that booking.
      getContent: (config, notification) => ({
        subject: `${notification.guide_name} replied to your review · ${notification.booking_snapshot.package_title}`,
        action: { label: 'Read the reply', url: getProfileUrl(config, notification.guide_slug) },
        footer: 'You get this email because you wrote a review on Trailhand.',
      }),
    },
  },
};
