import { formatExcerpt } from '../formats.js';
import { getCardImageUrl } from '../paths.js';

/** The schema.org entity of the `GuideCard` schema. */
export function buildGuideEntity(guide) {
  const aggregateRating = {
    '@type': 'AggregateRating',
    ratingValue: guide.rating_avg,
    reviewCount: guide.rating_count,
  };
  return {
    '@type': 'LocalBusiness',
    name: guide.display_name,
    url: guide.profile_url,
    image: guide.photo_url ?? undefined,
    address: guide.area_name || undefined,
    sameAs: [guide.website_url, guide.instagram_url, guide.facebook_url].filter(Boolean),
    aggregateRating: guide.rating_count > 0 ? aggregateRating : undefined,
  };
}

/** @param guide The `PublicGuide` schema. */
export function buildGuidePage(guide) {
  return {
    title: guide.display_name,
    description: formatExcerpt(guide.bio) || `Book a trip with ${guide.display_name}.`,
    imageUrl: guide.photo_url ?? getCardImageUrl(guide.packages[0]),
    canonicalUrl: guide.profile_url,
    appPath: `g/${guide.slug}`,
    structuredData: { ...buildGuideEntity(guide), description: guide.bio },
    guide,
    socialLinks: [
      { label: 'Website', url: guide.website_url },
      { label: 'Instagram', url: guide.instagram_url },
      { label: 'Facebook', url: guide.facebook_url },
    ].filter(({ url }) => url),
  };
}
