import { getMonthRange } from '../../domain/schedule/periods.js';
import { createQueryValidator } from '../../middleware/inputValidators.js';
import { readQuery } from '../forms.js';

const validateSearch = createQueryValidator('searchPackages');

/** A trip's link still opens the trip when one of its choices is malformed. */
function readChoice(name, text) {
  try {
    return validateSearch({ [name]: text })[name];
  } catch (error) {
    if (!error.fields) throw error;
    return undefined;
  }
}

export function readPartySize(req) {
  return readChoice('party_size', readQuery(req).party_size);
}

/**
 * The input of buildMonthPicker for the request's `date` or `month`, or else for `defaultDate`. A
 * date before `minDate`, as in an old link, counts as no choice.
 */
export function readPickerChoice(req, minDate, defaultDate) {
  const query = readQuery(req);
  const date = readChoice('date', query.date);
  const monthStart = readChoice('date', query.month && `${query.month}-01`);
  const chosenDate = date >= minDate ? date : undefined;
  const chosenMonth = monthStart >= getMonthRange(minDate).from ? monthStart : undefined;
  return { range: getMonthRange(chosenDate ?? chosenMonth ?? defaultDate), chosenDate, minDate };
}
