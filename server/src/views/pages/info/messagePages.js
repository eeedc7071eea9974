import { getErrorText } from '../errorText.js';
import { getCoverPath } from '../paths.js';

const SUPPORT_LINK = { label: 'Get help', url: '/support' };

/** The pages whose content depends on the configuration alone, by path. */
export const STATIC_PAGES = {
  '/account/deleted': {
    title: 'Your account is deleted',
    description:
      'Thank you for using Trailhand. You can book again at any time, with a new account.',
    imageUrl: getCoverPath('hiking'),
    link: { label: 'Find a trip', url: '/' },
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
    templateName: 'info/privacy',
    title: 'Privacy',
    description: 'What Trailhand stores, who sees it and how to delete it.',
    isIndexed: true,
  },
  '/terms': {
    templateName: 'info/terms',
    title: 'Terms of use',
    description: 'The rules for booking, cancelling and posting on Trailhand.',
    isIndexed: true,
  },
  '/support': {
    templateName: 'info/support',
    title: 'Support',
    description: 'Help with bookings, refunds and your Trailhand account.',
    isIndexed: true,
  },
};

export function buildStaticPage(config, path) {
  const { templateName = 'info/message', isIndexed, ...page } = STATIC_PAGES[path];
  return { ...page, templateName, canonicalUrl: isIndexed && `${config.publicUrl}${path}` };
}

const ERROR_TITLES = {
  cross_origin_form: 'That form didn’t come from Trailhand',
  internal_error: 'That didn’t load',
  invite_unknown: 'We don’t know this link',
  not_found: 'We can’t find that page',
  rate_limited: 'Too many tries',
  service_unavailable: 'That didn’t load',
};

/** @param {{ code: string, details?: object }} error */
export function buildErrorPage(error) {
  return {
    title: ERROR_TITLES[error.code] ?? 'That didn’t work',
    description: getErrorText(error),
    imageUrl: getCoverPath('hiking'),
    link: error.code === 'not_found' ? { label: 'Find a trip', url: '/' } : SUPPORT_LINK,
  };
}
