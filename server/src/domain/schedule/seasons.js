import { createFieldError } from '../errors.js';

/** A season that repeats needs both of its dates, and must end before it starts again. */
export function assertYearlySeason({ valid_from: validFrom, valid_to: validTo }) {
  const nextStart = validFrom && `${Number(validFrom.slice(0, 4)) + 1}${validFrom.slice(4)}`;
  if (validFrom && validTo && validTo < nextStart) return;
  const message = `repeats_yearly needs valid_from and valid_to less than a year apart, not ${validFrom} and ${validTo}`;
  throw createFieldError('schedule_rules', 'invalid_yearly_season', message);
}
