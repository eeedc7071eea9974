import { createFieldError } from '../errors.js';

const MIN_SLUG_LENGTH = 3;
const MAX_SLUG_LENGTH = 30;
const SLUG_PATTERN = /^[a-z0-9-]+$/;

const RESERVED_SLUGS = new Set(
  `about account admin administrator api app auth blog booking bookings calendar checkout contact
  dev explore guide guides health help login logout moderator new null official package packages
  payment payments photos privacy review reviews root sales search security settings sign-in
  sign-up signin signup staff support terms trailhand trips undefined www`.split(/\s+/),
);

export function normalizeSlug(slug) {
  return slug.trim().toLowerCase();
}

/** Returns the field error code of a normalized slug, or null when its form is valid. */
export function findSlugViolation(slug) {
  const hasValidLength = slug.length >= MIN_SLUG_LENGTH && slug.length <= MAX_SLUG_LENGTH;
  if (!hasValidLength || !SLUG_PATTERN.test(slug)) return 'slug_invalid';
  return RESERVED_SLUGS.has(slug) ? 'slug_reserved' : null;
}

/** @param {'slug_invalid' | 'slug_reserved' | 'slug_taken'} code */
export function createSlugError(slug, code) {
  const descriptions = {
    slug_invalid: `is not ${MIN_SLUG_LENGTH} to ${MAX_SLUG_LENGTH} characters of a-z, 0-9 and -`,
    slug_reserved: 'is a reserved word',
    slug_taken: 'belongs to another guide',
  };
  return createFieldError('slug', code, `slug ${slug} ${descriptions[code]}`);
}
