import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { getSettlement } from '../../lib/payments/bookingMoney';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';

/**
 * A card payment in progress, and cash that the client is owed. With `onSettleRefund`, the guide can
 * record that they paid back what is owed.
 */
export default function MoneyNotices({ booking, onSettleRefund }) {
  const { t } = useTranslation('payments');
  const { cash_owed_cents: cashCents, payment_pending_cents: pendingCents } = booking;

  function renderBanner(key, tone, amountCents) {
    const values = { ...getWordingValues(booking), amountCents };
    return amountCents > 0 ? (
      <Banner
        tone={tone}
        title={t(`notices.${booking.role}.${key}.title`, values)}
        message={t(`notices.${booking.role}.${key}.message`, values)}
      />
    ) : null;
  }

  return (
    <>
      {renderBanner('paymentPending', 'info', pendingCents)}
      {renderBanner('cashOwed', 'warning', cashCents)}
      {onSettleRefund && getSettlement(booking) ? (
        <Button
          requiresNetwork
          variant="outline"
          icon={Check}
          label={t(cashCents > 0 ? 'settle.cash.action' : 'settle.card.action')}
          onPress={onSettleRefund}
        />
      ) : null}
    </>
  );
}
