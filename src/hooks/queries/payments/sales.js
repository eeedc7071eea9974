import { getSales, getSalesCsv, listDueBookings } from '../../../lib/api/resources/sales';
import { useFileExport } from '../../device/useFileExport';
import { usePagedQuery } from '../queries';
import { queryKeys } from '../queryKeys';

/** A null `range` means the last 30 days in the guide's time zone. */
export function useSales(range) {
  return usePagedQuery({
    queryKey: queryKeys.payments.sales(range),
    fetchPage: (cursor) => getSales({ ...range, cursor }),
  });
}

export function useDueBookings() {
  return usePagedQuery({
    queryKey: queryKeys.payments.dueBookings,
    fetchPage: (cursor) => listDueBookings({ cursor }),
  });
}

/** Downloads the CSV of `{ from, to }` and opens the share sheet with it. */
export function useSalesExport() {
  return useFileExport(async ({ from, to }) => ({
    fileName: `trailhand-sales-${from}-to-${to}.csv`,
    mimeType: 'text/csv',
    content: await getSalesCsv({ from, to }),
  }));
}
