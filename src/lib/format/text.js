/** "3 h · Up to 6". Empty details are left out. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}

/** "kayak, lake," becomes ['kayak', 'lake']. */
export function parseCommaList(text) {
  return text
    .split(/[,，、\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Whether a comma-separated list has at most `maxCount` items, each of at most `maxLength`. */
export function isCommaListWithin(text, { maxCount, maxLength }) {
  const items = parseCommaList(text);
  return items.length <= maxCount && items.every((item) => item.length <= maxLength);
}
