import { formatDate } from '../formats.js';
import { buildPath, getCoverUrl } from '../paths.js';

/** @param subject The `ReviewEligibility` schema. */
export function buildReviewPage(subject) {
  return { title: `How was your trip with ${subject.guide_name}?`, subject };
}

function describeInvite(invite, { path, today }) {
  const guideName = invite.guide_name;
  return {
    valid: {
      title: buildReviewPage(invite).title,
      description: `${invite.package_title}, ${formatDate(invite.local_date, today)}. Confirm your email with a code, then write your review.`,
      link: { label: 'Write a review', url: buildPath('/sign-in', { next: path }) },
    },
    used: {
      title: 'This link has been used',
      description: 'This trip already has its review. Thank you!',
    },
    reviewed: {
      title: 'You’ve reviewed this trip',
      description: `Your review is on ${guideName}’s page. Thank you!`,
    },
    expired: {
      title: 'This link has expired',
      description: `Review links last 14 days. Ask ${guideName} to send you a new one.`,
    },
    revoked: {
      title: 'There’s a newer link',
      description: `${guideName} sent another invite, which replaced this one. Use the latest link.`,
    },
    own_trip: {
      title: 'This link is for your guest',
      description: 'You can’t review your own trip.',
    },
    other_client: {
      title: 'This link is for another account',
      description: 'Sign out under My trips. Then open this link with the email that booked.',
      link: { label: 'My trips', url: '/trips' },
    },
  }[invite.status];
}

/** The page of an invite that shows no form. `isSent` says that the visitor has just used it. */
export function buildInviteMessage(invite, { path, today, isSent }) {
  const thanks = {
    title: 'Thank you!',
    description: `Your review is on ${invite.guide_name}’s page.`,
  };
  return {
    imageUrl: getCoverUrl(invite),
    link: { label: 'See guide’s profile', url: `/g/${invite.guide_slug}` },
    ...(isSent && invite.status === 'used' ? thanks : describeInvite(invite, { path, today })),
  };
}
