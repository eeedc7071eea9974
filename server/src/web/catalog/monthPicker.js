import { getMonthRange } from '../../domain/schedule/periods.js';
import { readQuery } from '../forms.js';
import { createQueryValidator } from '../validation.js';

const validateSearch = createQueryValidator('searchPackages');

/**
 * The input of buildMonthPicker for the request's `date` or `month`, or else for `defaultDate`. A
 * date before `minDate`, as in an old link, counts as no choice.
 */
export function readPickerChoice(req, minDate, defaultDate) {
  const query = readQuery(req);
  const { date } = validateSearch({ date: query.date });
  const { date: monthStart } = validateSearch({ date: query.month && `${query.month}-01` });
  const chosenDate = date >= minDate ? date : undefined;
  const chosenMonth = monthStart >= getMonthRange(minDate).from ? monthStart : undefined;
  return { range: getMonthRange(chosenDate ?? chosenMonth ?? defaultDate), chosenDate, minDate };
}
