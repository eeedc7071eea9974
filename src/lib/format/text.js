/** "3 h · Up to 6". Empty details are left out. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
