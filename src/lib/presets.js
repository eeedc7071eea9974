/** Returns `presets` with `value` added in order, so that a stored value is always selectable. */
export function includeValue(presets, value) {
  return [...new Set([...presets, value])].sort((first, second) => first - second);
}
