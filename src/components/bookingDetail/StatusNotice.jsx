import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { getNoticeValues, listNotices } from '../../lib/bookings/bookingNotices';
import { getRefundRetry } from '../../lib/payments/bookingMoney';
import MoneyNotices from '../payments/MoneyNotices';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';

/** Explains the state of `booking` and of its refunds. A guide can retry one that failed. */
export default function StatusNotice({ booking, isRetryingRefund, onRetryRefund, onSettleRefund }) {
  const { t } = useTranslation('booking');
  const values = getNoticeValues(booking);
  const retry = booking.role === 'guide' ? getRefundRetry(booking) : null;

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
      {retry ? (
        <Button
          requiresNetwork
          icon={RotateCw}
          label={t('refund.retry', { ...values, failedCents: retry.amount_cents })}
          isLoading={isRetryingRefund}
          onPress={onRetryRefund}
        />
      ) : null}
      <MoneyNotices booking={booking} onSettleRefund={onSettleRefund} />
    </>
  );
}
