import { getPhotoUrl, getProfileUrl } from './urls.js';

export function serializeEndorser(config, guide) {
  return {
    id: guide.user_id,
    slug: guide.slug,
    display_name: guide.display_name,
    photo_url: getPhotoUrl(config, guide.photo_storage_key),
    area_name: guide.area_name,
  };
}

/** @param guide A row of findPublicGuide. */
export function serializePublicGuide(config, guide, viewer) {
  const isOwn = guide.user_id === viewer?.id;
  return {
    ...serializeEndorser(config, guide),
    profile_url: getProfileUrl(config, guide.slug),
    bio: guide.bio,
    website_url: guide.website_url,
    facebook_url: guide.facebook_url,
    instagram_url: guide.instagram_url,
    rating_avg: guide.rating_avg,
    rating_count: guide.rating_count,
    endorsement_count: guide.endorsement_count,
    is_endorsed: guide.is_endorsed,
    is_blocked: guide.is_blocked,
    is_own: isOwn,
    can_endorse: Boolean(viewer?.has_guide_profile) && !isOwn && !guide.is_blocked,
  };
}
