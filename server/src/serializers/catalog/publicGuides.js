import { getPhotoUrl } from '../../domain/urls.js';
import { serializeGuideCard } from './guideProfiles.js';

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
  const isContactable = !isOwn && !guide.is_blocked && !guide.is_blocking_viewer;
  return {
    id: guide.user_id,
    ...serializeGuideCard(config, guide),
    bio: guide.bio,
    served_places: guide.served_places,
    is_endorsed: guide.is_endorsed,
    is_blocked: guide.is_blocked,
    is_own: isOwn,
    can_message: isContactable,
    can_endorse: Boolean(viewer?.has_guide_profile) && isContactable,
  };
}
