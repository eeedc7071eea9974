/** Appends the fields of `query` that have a value. */
export function buildPath(path, query) {
  const fields = Object.entries(query).filter(([, value]) => value != null && value !== '');
  return fields.length > 0 ? `${path}?${new URLSearchParams(fields)}` : path;
}

export function getCoverPath(category) {
  return `/assets/covers/${category}.jpg`;
}
