import { listPackageSlots } from '../../../lib/api/resources/search';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const selectItems = (data) => data.items;

/** The package's slots that have not started. */
export function useUpcomingSlots(packageId, { enabled }) {
  return useScreenQuery({
    queryKey: queryKeys.schedule.packageSlots(packageId, 'today'),
    queryFn: () => listPackageSlots(packageId, {}),
    select: selectItems,
    enabled,
  });
}
