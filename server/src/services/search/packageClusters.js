import { createCluster, createMapGrid, getCountLimits } from '../../domain/search/mapGrid.js';
import { listPackageCardsByIds } from '../../queries/search/packageCards.js';
import { listCellMatches } from '../../queries/search/packageClusters.js';
import { countAreaPackages, hasFewOpenSlots } from '../../queries/search/searchCandidates.js';
import { addPartyTotals, resolveSearch } from './packageSearch.js';

/** Returns the count at which a cell stops, or null when every match is counted. */
async function chooseMaxCellCount(database, search) {
  const { maxAreaCount, maxCellCount } = getCountLimits(search);
  const areaCount = await countAreaPackages(database, search.area, maxAreaCount);
  return areaCount > maxAreaCount ? maxCellCount : null;
}

/** Returns the `PackageClusterList` schema. */
export async function listPackageClusters(context, user, query) {
  const { database } = context;
  const search = await resolveSearch(context, user, query);
  const grid = createMapGrid(search.area);
  const [maxCount, hasFewSlots] = await Promise.all([
    chooseMaxCellCount(database, search),
    hasFewOpenSlots(database, search),
  ]);
  // An area that is counted in full has fewer packages than the date may have.
  const isDateSelective = hasFewSlots && maxCount !== null;

  const rows = await listCellMatches(database, search, grid, { maxCount, isDateSelective });
  const clustersByBestId = new Map(
    rows.map((row) => [row.best_id, createCluster(row, grid.cells[row.cell_index], maxCount)]),
  );
  const cards = await listPackageCardsByIds(database, [...clustersByBestId.keys()], search);
  return {
    items: addPartyTotals(cards, search.partySize).map((card) => ({
      ...clustersByBestId.get(card.id),
      card,
    })),
  };
}
