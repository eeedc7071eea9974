import { formatCategory } from '../formats.js';
import { buildPath } from '../paths.js';

const CATEGORY_ICONS = {
  fishing: 'fish',
  hiking: 'mountain',
  paddling: 'kayak',
  climbing: 'mountain-snow',
  snow: 'snowflake',
  ocean: 'sailboat',
  cycling: 'bike',
  wildlife: 'binoculars',
  city: 'landmark',
  food: 'utensils',
  other: 'compass',
};

/** The selected category comes first, so that it shows without scrolling. Its chip clears it. */
function listCategoryChips(filters) {
  const chips = Object.entries(CATEGORY_ICONS).map(([category, icon]) => {
    const isSelected = category === filters.category;
    const url = buildPath('/', { ...filters, category: isSelected ? null : category });
    return { label: formatCategory(category), icon, isSelected, url };
  });
  return chips.toSorted((first, second) => second.isSelected - first.isSelected);
}

/** @param [results] The `PackageSearchPage` schema. Undefined when a filter is invalid. */
export function buildHomePage(config, filters, results) {
  const homeUrl = `${config.publicUrl}/`;
  return {
    title: 'Guided trips, booked direct',
    description:
      'Find a local guide, read real reviews and book in minutes. Trailhand is free for guides and guests.',
    canonicalUrl: homeUrl,
    appPath: '',
    structuredData: { '@type': 'WebSite', name: 'Trailhand', url: homeUrl },
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    categoryChips: listCategoryChips(filters),
    results,
    nextPagePath:
      results?.next_cursor && buildPath('/', { ...filters, cursor: results.next_cursor }),
  };
}
