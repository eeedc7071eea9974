import { renderEmail } from './layout.js';

export function renderReviewInviteEmail({ guideName, packageTitle, url, lifetimeDays }) {
  return renderEmail({
    subject: `How was your trip with ${guideName}?`,
    heading: 'How was your trip?',
    paragraphs: [
      `${guideName} would love to hear what you thought of ${packageTitle}. A review takes a minute, and helps the next guest choose.`,
      `The link works once, for ${lifetimeDays} days.`,
    ],
    action: { label: 'Write a review', url },
    footer: `You get this email because you took a trip with ${guideName}.`,
  });
}
