import { getDeviceCalendar } from './locale';
import { formatPhone } from './phone';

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

/** `profile` is undefined for a new guide. `time_zone` stays null until the guide picks one. */
export function createProfileValues(user, profile) {
  return {
    photo: profile?.photo_url ? { uri: profile.photo_url } : null,
    display_name: user.display_name,
    phone: formatPhone(user.phone),
    bio: profile?.bio ?? '',
    area_name: profile?.area_name ?? '',
    pin: profile ? { lat: profile.lat, lng: profile.lng } : null,
    radius_km: profile?.radius_km ?? DEFAULT_RADIUS_KM,
    time_zone: null,
    slug: profile?.slug ?? suggestSlug(user.display_name),
    ...Object.fromEntries(LINK_FIELDS.map((field) => [field, profile?.[field] ?? ''])),
  };
}

export function createProfileInput({ photo, pin, time_zone, ...fields }) {
  return { ...fields, ...pin, time_zone: time_zone ?? undefined };
}

/** Returns the zones that contain `searchText`, or the device's and the selected one without it. */
export function filterTimeZones(timeZones, searchText, selectedTimeZone) {
  const term = searchText.toLowerCase().replace(/\s+/g, '_');
  const suggestions = [selectedTimeZone, getDeviceCalendar().timeZone];
  return timeZones.filter((timeZone) =>
    term ? timeZone.toLowerCase().includes(term) : suggestions.includes(timeZone),
  );
}

/** "America/Los_Angeles" becomes "Los Angeles (America)". */
export function formatTimeZone(timeZone) {
  const [region, ...places] = timeZone.replace(/_/g, ' ').split('/');
  return places.length > 0 ? `${places.at(-1)} (${region})` : region;
}
