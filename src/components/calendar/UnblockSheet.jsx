import { useTranslation } from 'react-i18next';

import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTimeRange,
} from '../../lib/format/dates';
import { getLastDate } from '../../lib/schedule/calendar';
import ConfirmSheet from '../sheets/ConfirmSheet';

function formatPeriod(timeBlock) {
  const { local_date, local_time, local_end_date, local_end_time } = timeBlock;
  const isWholeDays = local_time === '00:00' && local_end_time === '00:00';
  if (isWholeDays) return formatDateRange(local_date, getLastDate(timeBlock));
  if (local_date === local_end_date) {
    return `${formatDate(local_date)} · ${formatTimeRange(local_time, local_end_time)}`;
  }
  return `${formatDateTime(local_date, local_time)} – ${formatDateTime(local_end_date, local_end_time)}`;
}

/** Asks whether to delete `timeBlock`. Other props go to ConfirmSheet. */
export default function UnblockSheet({ timeBlock, ...sheetProps }) {
  const { t } = useTranslation('calendar');

  return (
    <ConfirmSheet
      title={t('unblock.title')}
      subtitle={timeBlock && `${timeBlock.reason}\n${formatPeriod(timeBlock)}`.trim()}
      message={t('unblock.message')}
      confirmLabel={t('unblock.confirm')}
      cancelLabel={t('unblock.cancel')}
      {...sheetProps}
    />
  );
}
