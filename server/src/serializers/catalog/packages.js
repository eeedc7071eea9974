import { pickEditableFields } from '../../domain/catalog/packages.js';
import { getPackageUrl, getPhotoUrl } from '../../domain/urls.js';

export function serializePhoto(config, photo) {
  return {
    id: photo.id,
    storage_key: photo.storage_key,
    position: photo.position,
    card_url: getPhotoUrl(config, photo.storage_key, 'card'),
    full_url: getPhotoUrl(config, photo.storage_key, 'full'),
  };
}

/** The `Package` schema, from a row that has PACKAGE_COLUMNS. */
export function serializePackage(config, tripPackage) {
  return {
    id: tripPackage.id,
    guide_id: tripPackage.guide_id,
    ...pickEditableFields(tripPackage),
    share_url: getPackageUrl(config, tripPackage.id),
    photo_url: getPhotoUrl(config, tripPackage.photos[0]?.storage_key),
    photos: tripPackage.photos.map((photo) => serializePhoto(config, photo)),
    schedule_rules: tripPackage.schedule_rules,
  };
}
