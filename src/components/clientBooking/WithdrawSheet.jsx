import { useTranslation } from 'react-i18next';

import { getNoticeValues } from '../../lib/bookings/bookingNotices';
import { formatZonedTime } from '../../lib/bookings/bookingText';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Confirms the withdrawal of a request. Other props go to ConfirmSheet. */
export default function WithdrawSheet({ booking, ...sheetProps }) {
  const { t } = useTranslation('booking');

  return (
    <ConfirmSheet
      isDestructive
      title={t('withdraw.title')}
      subtitle={`${booking.package_title}\n${formatZonedTime(booking)}`}
      message={t('withdraw.message', getNoticeValues(booking))}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('withdraw.keep')}
      {...sheetProps}
    />
  );
}
