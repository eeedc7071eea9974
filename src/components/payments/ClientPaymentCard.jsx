import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/payments/Receipt.styles';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import ListCard from '../ui/lists/ListCard';
import ListRow from '../ui/lists/ListRow';

function BalanceCard({ booking, onPay }) {
  const { t } = useTranslation('payments');
  const values = { ...getWordingValues(booking), dueCents: booking.due_cents };
  const canPay = booking.allowed_actions.includes('pay');
  const messageKey = booking.is_upcoming ? 'balance.dueByStart' : 'balance.dueNow';

  return (
    <Card>
      <ListRow
        icon={CreditCard}
        tone="warning"
        title={t('balance.title', values)}
        subtitle={t(canPay ? messageKey : 'balance.payDirectly', values)}
        style={styles.headline}
      />
      {canPay ? (
        <Button
          requiresNetwork
          variant={booking.is_upcoming ? 'accent' : 'primary'}
          label={t('pay.trip.submit', { ...values, amountCents: booking.due_cents })}
          onPress={onPay}
        />
      ) : null}
    </Card>
  );
}

/** Leads the client to pay what is due, or else to tip. `onPay` receives the purpose. */
export default function ClientPaymentCard({ booking, onPay }) {
  const { t } = useTranslation('payments');

  if (booking.payment_pending_cents > 0) return null;
  if (booking.due_cents > 0) return <BalanceCard booking={booking} onPay={() => onPay('trip')} />;
  if (!booking.allowed_actions.includes('tip')) return null;

  const values = { ...getWordingValues(booking), amountCents: booking.tip_cents };
  const key = booking.tip_cents > 0 ? 'tipAgain' : 'tip';
  const row = {
    icon: HandCoins,
    title: t(`${key}.title`, values),
    subtitle: t(`${key}.subtitle`, values),
    requiresNetwork: true,
    onPress: () => onPay('tip'),
  };
  return <ListCard rows={[row]} />;
}
