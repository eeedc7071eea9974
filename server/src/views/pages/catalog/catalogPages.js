import { formatCount, formatExcerpt, formatPrice } from '../formats.js';
import { getCoverPath } from '../paths.js';

const MAX_SLOT_COUNT = 6;

/** @param guide The `PublicGuide` schema. */
export function buildGuidePage(guide) {
  const [firstPackage] = guide.packages;
  const coverUrl = firstPackage?.photo_url ?? getCoverPath(firstPackage?.category ?? 'other');

  return {
    title: guide.display_name,
    description: formatExcerpt(guide.bio) || `Book a trip with ${guide.display_name}.`,
    imageUrl: guide.photo_url ?? coverUrl,
    canonicalUrl: guide.profile_url,
    appPath: `g/${guide.slug}`,
    guide,
    socialLinks: [
      { label: 'Website', url: guide.website_url },
      { label: 'Instagram', url: guide.instagram_url },
      { label: 'Facebook', url: guide.facebook_url },
    ].filter(({ url }) => url),
  };
}

function describeCancellation(cutoffHours) {
  const deadline =
    cutoffHours === 0 ? 'the start' : `${formatCount(cutoffHours, 'hour')} before the start`;
  return `Free cancellation until ${deadline}.`;
}

function listPackageSections(tripPackage) {
  const meetingPoint = [tripPackage.meeting_point_name, tripPackage.meeting_point_directions];
  return [
    { heading: 'About this trip', text: tripPackage.description },
    { heading: 'Meeting point', text: meetingPoint.filter(Boolean).join('\n') },
    { heading: 'What to bring', text: tripPackage.equipment_notes },
    { heading: 'Cancellation', text: describeCancellation(tripPackage.cancellation_cutoff_hours) },
  ].filter(({ text }) => text);
}

/** @param tripPackage The `PackageDetail` schema. */
export function buildPackagePage(tripPackage) {
  const { guide, photos } = tripPackage;
  const photoUrls =
    photos.length > 0
      ? photos.map((photo) => photo.full_url)
      : [getCoverPath(tripPackage.category)];

  return {
    title: tripPackage.title,
    description: formatExcerpt(`With ${guide.display_name}. ${tripPackage.description}`).trim(),
    imageUrl: photoUrls[0],
    canonicalUrl: tripPackage.share_url,
    appPath: `p/${tripPackage.id}`,
    price: { amount: formatPrice(tripPackage), unit: `per ${tripPackage.pricing_unit}` },
    tripPackage,
    guide,
    photoUrls,
    slots: tripPackage.slots.filter((slot) => slot.seats_available > 0).slice(0, MAX_SLOT_COUNT),
    sections: listPackageSections(tripPackage),
    reviews: tripPackage.reviews,
  };
}
