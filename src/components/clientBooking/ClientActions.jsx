import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { formatZonedTime, hasPublicGuide } from '../../lib/bookings/bookingText';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import ListCard from '../ui/lists/ListCard';

function getPolicyText(booking, t) {
  if (booking.paid_cents === 0) return null;
  const deadline = booking.free_cancellation_until;
  if (deadline) return t('client.refundUntil', { time: formatZonedTime(deadline) });
  const hasRefund = booking.cancellation_refund_cents > 0;
  return t(hasRefund ? 'payments:lateCancellation.policy' : 'client.noRefund');
}

function EndingAction({ booking, onSelect }) {
  const { t } = useTranslation('booking');
  const action = ['withdraw', 'cancel'].find((name) => booking.allowed_actions.includes(name));
  if (!action) return null;
  const policyText = getPolicyText(booking, t);

  return (
    <>
      <Button
        requiresNetwork
        variant="destructive"
        label={t(booking.is_declinable ? 'client.decline' : `client.${action}`)}
        onPress={() => onSelect(action)}
      />
      {policyText ? (
        <Text variant="secondary" align="center">
          {policyText}
        </Text>
      ) : null}
    </>
  );
}

/** The way to the package, and Withdraw or Cancel. `onSelect` receives the action's name. */
export default function ClientActions({ booking, onSelect, onOpenPackage }) {
  const { t } = useTranslation('booking');

  if (!booking.is_upcoming) {
    if (!hasPublicGuide(booking) || booking.end_reason === 'handed_over') return null;
    const key = booking.lifecycle_status === 'completed' ? 'bookAgain' : 'findAnotherTime';
    return (
      <Button
        requiresNetwork
        variant="outline"
        label={t(`client.${key}`)}
        onPress={onOpenPackage}
      />
    );
  }

  const packageRow = {
    icon: Compass,
    title: t('tripPage'),
    requiresNetwork: true,
    onPress: onOpenPackage,
  };
  return (
    <>
      {hasPublicGuide(booking) ? <ListCard rows={[packageRow]} /> : null}
      <EndingAction booking={booking} onSelect={onSelect} />
    </>
  );
}
