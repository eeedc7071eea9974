/** How many of the choices on Explore's filter sheet are set. */
export function countSheetFilters({ sort, difficulty, youngestAge, language }) {
  return [sort, difficulty, youngestAge, language].filter((value) => value !== undefined).length;
}

/** The query parameters that a search and its map share. */
export function createFilterParams(filters) {
  const { text, category, date, partySize, youngestAge, difficulty, language } = filters;
  return {
    q: text || undefined,
    category,
    date,
    party_size: partySize,
    youngest_age: youngestAge,
    difficulty,
    language,
  };
}
