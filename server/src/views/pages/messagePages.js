import { formatDate } from './formats.js';
import { getCoverUrl, renderPage } from './render.js';

const SUPPORT_LINK = { label: 'Get help', url: '/support' };

/** The pages whose content depends on the configuration alone, by path. */
export const STATIC_PAGES = {
  '/': {
    title: 'Guided trips, booked direct',
    description:
      'Find a local guide, read real reviews and book in minutes. Trailhand is free for guides and guests.',
    appPath: '',
    isIndexed: true,
  },
  '/payment-return': {
    title: 'Return to the app',
    description: 'Go back to Trailhand to finish your booking and see its status.',
    appPath: 'return',
  },
  '/payout-return': {
    title: 'Return to the app',
    description: 'Go back to Trailhand to see whether your payouts are connected.',
    appPath: 'return',
  },
  '/privacy': {
    templateName: 'privacy',
    title: 'Privacy',
    description: 'What Trailhand stores, who sees it and how to delete it.',
    isIndexed: true,
  },
  '/terms': {
    templateName: 'terms',
    title: 'Terms of use',
    description: 'The rules for booking, cancelling and posting on Trailhand.',
    isIndexed: true,
  },
  '/support': {
    templateName: 'support',
    title: 'Support',
    description: 'Help with bookings, refunds and your Trailhand account.',
    isIndexed: true,
  },
};

export function renderStaticPage(config, path) {
  const { templateName = 'message', isIndexed, ...page } = STATIC_PAGES[path];
  const canonicalUrl = isIndexed && `${config.publicUrl}${path}`;
  return renderPage(config, templateName, { ...page, canonicalUrl });
}

export function renderBookingPage(config, bookingId) {
  return renderPage(config, 'message', {
    title: 'Your booking is in the app',
    description: 'Open Trailhand on your phone, and sign in with the email that got this link.',
    imageUrl: getCoverUrl(config, 'hiking'),
    appPath: `b/${bookingId}`,
  });
}

function describeInvite({ status, guide_name: guideName, ...invite }) {
  return {
    valid: {
      title: `How was your trip with ${guideName}?`,
      description: `${invite.package_title}, ${formatDate(invite.local_date)}. Write your review in the Trailhand app. If you need to install it first, tap this link again afterwards.`,
    },
    used: {
      title: 'This link has been used',
      description: 'This trip already has its review. Thank you!',
    },
    expired: {
      title: 'This link has expired',
      description: `Review links last 14 days. Ask ${guideName} to send you a new one.`,
    },
    revoked: {
      title: 'There’s a newer link',
      description: `${guideName} sent another invite, which replaced this one. Use the latest link.`,
    },
  }[status];
}

/** @param invite The `ReviewEligibility` schema, as a visitor gets it. */
export function renderInvitePage(config, invite, token) {
  return renderPage(config, 'message', {
    ...describeInvite(invite),
    imageUrl: invite.cover_url ?? getCoverUrl(config, invite.category),
    appPath: invite.status === 'valid' ? `r/${token}` : undefined,
    link: { label: 'See guide’s profile', url: `/g/${invite.guide_slug}` },
  });
}

const ERROR_PAGES = {
  not_found: {
    title: 'We can’t find that page',
    description: 'Check the link for a typo. The guide or trip may also have been removed.',
  },
  invite_unknown: {
    title: 'We don’t know this link',
    description: 'Check that you opened the whole link, or ask your guide for a new one.',
  },
  internal_error: {
    title: 'That didn’t load',
    description: 'Something went wrong on our side. Try again in a moment.',
  },
};

/** @param {keyof typeof ERROR_PAGES} code */
export function renderErrorPage(config, code) {
  return renderPage(config, 'message', {
    ...ERROR_PAGES[code],
    imageUrl: getCoverUrl(config, 'hiking'),
    link: SUPPORT_LINK,
  });
}
