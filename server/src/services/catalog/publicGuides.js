import { hasOwnRating } from '../../domain/catalog/packages.js';
import { normalizeSlug } from '../../domain/catalog/slugs.js';
import { createNotFoundError } from '../../domain/errors.js';
import { findVisiblePackage } from '../../queries/catalog/packages.js';
import { findPublicGuide } from '../../queries/catalog/publicGuides.js';
import { listEndorsers } from '../../queries/reviews/endorsements.js';
import { countReviewsByRating } from '../../queries/reviews/guideRatings.js';
import { serializeEndorser, serializePublicGuide } from '../../serializers/catalog/publicGuides.js';
import { getReviewPage, listNewestReviews } from '../reviews/reviewLists.js';
import { listGuidePackageCards } from '../search/packageCards.js';

const MAX_ENDORSER_COUNT = 10;
const BLOCKED_CONTENT = {
  bio: '',
  served_places: [],
  rating_breakdown: [],
  packages: [],
  reviews: [],
  endorsers: [],
};

/** Resolves a current or former slug. `viewer` is undefined for a visitor. */
export async function resolveGuide({ database }, viewer, slug) {
  const guide = await findPublicGuide(database, normalizeSlug(slug), viewer?.id);
  if (!guide) throw createNotFoundError('guide', slug);
  return guide;
}

export async function getPublicGuide(context, viewer, slug) {
  const { config, database } = context;
  const guide = await resolveGuide(context, viewer, slug);
  const profile = serializePublicGuide(config, guide, viewer);
  if (guide.is_blocked) return { ...profile, ...BLOCKED_CONTENT };

  const [ratingBreakdown, packages, reviews, endorsers] = await Promise.all([
    countReviewsByRating(database, guide.user_id),
    guide.is_blocking_viewer ? [] : listGuidePackageCards(context, guide.user_id),
    listNewestReviews(context, viewer, guide.user_id),
    listEndorsers(database, guide.user_id, {
      viewerId: viewer?.id,
      after: [],
      limit: MAX_ENDORSER_COUNT,
    }),
  ]);
  return {
    ...profile,
    rating_breakdown: ratingBreakdown,
    packages,
    reviews,
    endorsers: endorsers.map((endorser) => serializeEndorser(config, endorser)),
  };
}

/** Returns the guide's package `packageId` once it has its own rating, and else undefined. */
async function findRatedPackage({ database, clock }, viewer, guide, packageId) {
  const visibility = { viewerId: viewer?.id, now: clock.now() };
  const tripPackage = await findVisiblePackage(database, packageId, visibility);
  if (tripPackage?.guide_id !== guide.user_id) throw createNotFoundError('package', packageId);
  return hasOwnRating(tripPackage) ? tripPackage : undefined;
}

export async function listPublicReviews(context, viewer, slug, query) {
  const guide = await resolveGuide(context, viewer, slug);
  const tripPackage =
    query.package_id && (await findRatedPackage(context, viewer, guide, query.package_id));
  return getReviewPage(context, viewer, guide, query, tripPackage);
}
