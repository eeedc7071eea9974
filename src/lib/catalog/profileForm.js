import { formatPhone } from '../format/phone';
import { parseCommaList } from '../format/text';

const DEFAULT_RADIUS_KM = 50;
export const MAX_SLUG_LENGTH = 30;
export const LINK_FIELDS = ['website_url', 'facebook_url', 'instagram_url'];

/** The form fields that show the errors of differently named API fields. */
export const PROFILE_FIELD_NAMES = { lat: 'pin', lng: 'pin' };

/** "Inês Carvalho" becomes "ines-carvalho". */
export function suggestSlug(name) {
  const words = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return (words ?? []).join('-').slice(0, MAX_SLUG_LENGTH);
}

/** The link without its scheme. */
export function formatProfileUrl(url) {
  return url.replace(/^https?:\/\//, '');
}

/** `profile` is undefined for a new guide. `time_zone` stays null until the guide picks one. */
export function createProfileValues(user, profile) {
  return {
    photo: profile?.photo_url ? { uri: profile.photo_url } : null,
    display_name: user.display_name,
    phone: formatPhone(user.phone),
    bio: profile?.bio ?? '',
    area_name: profile?.area_name ?? '',
    served_places: profile?.served_places.join(', ') ?? '',
    pin: profile ? { lat: profile.lat, lng: profile.lng } : null,
    radius_km: profile?.radius_km ?? DEFAULT_RADIUS_KM,
    time_zone: null,
    slug: profile?.slug ?? suggestSlug(user.display_name),
    ...Object.fromEntries(LINK_FIELDS.map((field) => [field, profile?.[field] ?? ''])),
  };
}

/** With the domain "instagram.com", "@nora" becomes "instagram.com/nora". */
function expandHandle(link, domain) {
  return link.trim().replace(/^@/, `${domain}/`);
}

export function createProfileInput({ photo, pin, time_zone, ...fields }) {
  return {
    ...fields,
    ...pin,
    served_places: parseCommaList(fields.served_places),
    time_zone: time_zone ?? undefined,
    facebook_url: expandHandle(fields.facebook_url, 'facebook.com'),
    instagram_url: expandHandle(fields.instagram_url, 'instagram.com'),
  };
}
