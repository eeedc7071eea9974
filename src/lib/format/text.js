// In ems. The first match applies, and the last one covers full-width scripts such as Japanese.
const CHARACTER_WIDTHS = [
  { pattern: /[Iijl'’.]/, width: 0.26 },
  { pattern: /[frt-]/, width: 0.38 },
  { pattern: /[MWmw]/, width: 0.9 },
  { pattern: /[A-Z]/, width: 0.68 },
  { pattern: /[ -\u2dff]/, width: 0.57 },
  { pattern: /./, width: 1 },
];

/** "3 h · Up to 6". Empty details are left out. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join('');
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

/** A generous width of bold `text` in the system font, for choosing a label that will fit. */
export function estimateTextWidth(text, fontSize) {
  const widths = [...text].map(
    (character) => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character)).width,
  );
  return widths.reduce((sum, width) => sum + width, 0) * fontSize;
}
