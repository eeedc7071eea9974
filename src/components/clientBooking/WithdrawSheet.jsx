import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/api/errors';
import { getNoticeValues } from '../../lib/bookings/bookingNotices';
import { formatZonedTime } from '../../lib/bookings/bookingText';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Confirms the withdrawal of a request. `error` is an ApiError or null. */
export default function WithdrawSheet({ booking, error, ...sheetProps }) {
  const { t } = useTranslation('booking');

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('withdraw.title')}
      subtitle={`${booking.package_title}\n${formatZonedTime(booking)}`}
      message={t('withdraw.message', getNoticeValues(booking))}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('withdraw.keep')}
      error={error && getErrorMessage(error)}
      {...sheetProps}
    />
  );
}
