import { createFieldError } from '../errors.js';

const DOMAINS_BY_FIELD = {
  facebook_url: ['facebook.com', 'fb.com'],
  instagram_url: ['instagram.com'],
};

// The lookahead keeps `example.com:8443` from being read as a scheme.
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const HOSTNAME_PATTERN = /^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

function parseLink(link) {
  const address = SCHEME_PATTERN.test(link) ? link : `https://${link}`;
  return URL.canParse(address) ? new URL(address) : null;
}

function isOnDomain(hostname, domain) {
  return hostname === domain || hostname.endsWith(`.${domain}`);
}

/**
 * Returns the link as an https URL, null for an empty value, and undefined for an absent one.
 * @param {'website_url' | 'facebook_url' | 'instagram_url'} field
 */
export function normalizeLink(field, link) {
  if (link === undefined) return undefined;
  if (!link) return null;

  const url = parseLink(link);
  if (!url || url.username || url.password || !HOSTNAME_PATTERN.test(url.hostname)) {
    throw createFieldError(field, 'link_invalid', `${field} is not a web address`);
  }
  if (url.protocol !== 'https:') {
    throw createFieldError(field, 'link_not_https', `${field} has the scheme ${url.protocol}`);
  }
  const domains = DOMAINS_BY_FIELD[field];
  if (domains && !domains.some((domain) => isOnDomain(url.hostname, domain))) {
    const message = `${field} has the host ${url.hostname}, which is not on ${domains[0]}`;
    throw createFieldError(field, `${field}_wrong_domain`, message);
  }
  return url.href;
}
