import { i18n } from '../../locales/i18n';

const DIFFICULTIES = ['easy', 'moderate', 'challenging'];
const LANGUAGE_CODES = 'ar da de el en es fr hi it ja ko nl no pl pt ru sv th tr zh'.split(' ');

const t = i18n.getFixedT(null, 'search');

export function formatMinAge(minAge) {
  return minAge > 0 ? t('facts.minAge', { age: minAge }) : t('facts.allAges');
}

export function getDifficultyLabel(difficulty) {
  return t(`facts.difficulties.${difficulty}`);
}

function getLanguageLabel(code) {
  return t(`facts.languages.${code}`);
}

export function formatLanguages(codes) {
  return codes.map(getLanguageLabel).join(', ');
}

/** The app's own language comes first, and the others by name. */
export function listLanguageOptions() {
  const getRank = ({ value }) => (value === i18n.resolvedLanguage ? 0 : 1);
  return LANGUAGE_CODES.map((value) => ({ value, label: getLanguageLabel(value) })).sort(
    (first, second) => getRank(first) - getRank(second) || first.label.localeCompare(second.label),
  );
}

export function listDifficultyOptions() {
  return DIFFICULTIES.map((value) => ({ value, label: getDifficultyLabel(value) }));
}
