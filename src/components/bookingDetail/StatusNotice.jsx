import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { getNoticeValues, listNotices } from '../../lib/bookings/bookingNotices';
import MoneyNotices from '../payments/MoneyNotices';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

/** Explains the state of `booking` and of its refunds. A guide can retry one that failed. */
export default function StatusNotice({ booking, isRetryingRefund, onRetryRefund, onSettleRefund }) {
  const { t } = useTranslation('booking');
  const values = getNoticeValues(booking);
  const canRetry = booking.failed_refund_cents > 0 && booking.allowed_actions.includes('refund');

  return (
    <>
      {listNotices(booking).map(({ key, tone }) => (
        <Banner
          key={key}
          tone={tone}
          title={t(`notices.${booking.role}.${key}.title`, values)}
          message={t(`notices.${booking.role}.${key}.message`, values)}
        />
      ))}
      {canRetry ? (
        <Button
          requiresNetwork
          icon={RotateCw}
          label={t('refund.retry', values)}
          isLoading={isRetryingRefund}
          onPress={onRetryRefund}
        />
      ) : null}
      <MoneyNotices booking={booking} onSettleRefund={onSettleRefund} />
    </>
  );
}
