import { getProfileUrl } from '../../domain/urls.js';
import { renderNotificationText } from '../notificationText.js';
import { renderEmail } from './layout.js';

/**
 * Omits the booking's details and link: the author of an outside booking's review cannot read it.
 */
export function renderReviewReplyEmail(config, notification) {
  const { title, summary } = renderNotificationText(notification);
  return renderEmail({
    subject: `${title} · ${notification.booking_snapshot.package_title}`,
    heading: title,
    paragraphs: [summary],
    action: { label: 'Read the reply', url: getProfileUrl(config, notification.guide_slug) },
    footer: 'You get this email because you wrote a review on Trailhand.',
  });
}
