import { getLocalDateTime } from '../../domain/time.js';
import { getPhotoUrl, getProfileUrl } from '../../domain/urls.js';

/** The `GuideCard` schema: the public fields of a guide_profiles row with `display_name`. */
export function serializeGuideCard(config, guide) {
  return {
    user_id: guide.user_id,
    display_name: guide.display_name,
    slug: guide.slug,
    profile_url: getProfileUrl(config, guide.slug),
    photo_url: getPhotoUrl(config, guide.photo_storage_key),
    area_name: guide.area_name,
    rating_avg: guide.rating_avg,
    rating_count: guide.rating_count,
    endorsement_count: guide.endorsement_count,
    website_url: guide.website_url,
    facebook_url: guide.facebook_url,
    instagram_url: guide.instagram_url,
    payouts_enabled: guide.payouts_enabled,
  };
}

function getPayoutStatus(profile, hasGateway) {
  if (profile.payouts_enabled) return 'connected';
  if (!hasGateway) return 'unavailable';
  return profile.payout_account_id ? 'incomplete' : 'not_started';
}

/** The `OwnGuideProfile` schema, from a row of findOwnGuideProfile. */
export function serializeOwnGuideProfile(config, profile, { now, hasGateway }) {
  return {
    ...serializeGuideCard(config, profile),
    phone: profile.phone,
    bio: profile.bio,
    served_places: profile.served_places,
    lat: profile.lat,
    lng: profile.lng,
    radius_km: profile.radius_km,
    time_zone: profile.time_zone,
    today: getLocalDateTime(now, profile.time_zone).local_date,
    payout_status: getPayoutStatus(profile, hasGateway),
    default_currency: profile.latest_currency,
    is_hidden: profile.hidden_at !== null,
    checklist: {
      has_profile: true,
      has_package: profile.latest_currency !== null,
      has_payouts: profile.payouts_enabled,
      has_shared_link: profile.link_shared_at !== null,
    },
  };
}
