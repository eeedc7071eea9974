// Words that describe any package or guide. "kayak tour" must find a package that only says "kayak".
const FILLER_WORDS = new Set(
  `activity activities adventure adventures best book class classes excursion excursions experience
  experiences find good guide guided guides lesson lessons local near nearby outing outings thing
  things tour tours trip trips`.split(/\s+/),
);

export function isFillerWord(word) {
  return FILLER_WORDS.has(word);
}
