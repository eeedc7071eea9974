import { createNotFoundError } from '../../domain/errors.js';
import { getPhotoUrl } from '../../domain/urls.js';
import { STORAGE_KEY_PLACEHOLDER } from '../../queries/search/cardFields.js';
import {
  findAlternativesOrigin,
  listEndorsedPackageCards,
  listPackageCardsByGuide,
} from '../../queries/search/packageCards.js';

const MAX_ALTERNATIVE_COUNT = 6;

/** What every query for cards needs. `user` is from authenticateToken, or undefined for a visitor. */
export function getCardOptions({ config, clock }, user) {
  return {
    now: clock.now(),
    photoUrlTemplate: getPhotoUrl(config, STORAGE_KEY_PLACEHOLDER),
    viewerId: user?.id,
    blockedIds: user ? user.blocked_ids : [],
  };
}

/** The `PackageCard` of each package that the guide has on sale, oldest first. */
export function listGuidePackageCards(context, guideId) {
  return listPackageCardsByGuide(context.database, guideId, getCardOptions(context));
}

export async function listAlternatives(context, user, packageId, query = {}) {
  const origin = await findAlternativesOrigin(context.database, packageId, user?.id);
  if (!origin) throw createNotFoundError('package', packageId);
  const options = {
    ...getCardOptions(context, user),
    date: query.date,
    partySize: query.party_size,
    limit: MAX_ALTERNATIVE_COUNT,
  };
  const items = await listEndorsedPackageCards(context.database, origin, options);
  return { items, next_cursor: null };
}
