import { listPackageSlots } from '../../../lib/api/search';
import { addDaysToDate, toLocalDate } from '../../../lib/format/dates';
import { BOOKING_HORIZON_DAYS } from '../../../lib/search/packageCards';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const selectUpcomingSlots = (data) =>
  data.items.filter((slot) => slot.unavailable_reason !== 'started');

/** The package's slots that have not started. */
export function useUpcomingSlots(packageId, { enabled }) {
  // The guide's date can be a day before or after the device's.
  const from = addDaysToDate(toLocalDate(), -1);
  const to = addDaysToDate(toLocalDate(), BOOKING_HORIZON_DAYS + 1);
  return useScreenQuery({
    queryKey: queryKeys.schedule.packageSlots(packageId, from, to),
    queryFn: () => listPackageSlots(packageId, { from, to }),
    select: selectUpcomingSlots,
    enabled,
  });
}
