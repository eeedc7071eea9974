import { useTranslation } from 'react-i18next';

import { formatZonedTime, hasPublicGuide } from '../../lib/bookings/bookingText';
import Button from '../ui/Button';
import Text from '../ui/Text';

function getPolicyText(booking, t) {
  if (booking.paid_cents === 0) return null;
  const deadline = booking.free_cancellation_until;
  return deadline
    ? t('client.refundUntil', { time: formatZonedTime(deadline) })
    : t('client.noRefund');
}

/** Withdraw, Cancel with its policy, or a way back to the package once the booking is over. */
export default function ClientActions({ booking, onSelect, onBookAgain }) {
  const { t } = useTranslation('booking');

  if (!booking.is_upcoming) {
    if (!hasPublicGuide(booking)) return null;
    const key = booking.lifecycle_status === 'completed' ? 'bookAgain' : 'findAnotherTime';
    return (
      <Button requiresNetwork variant="outline" label={t(`client.${key}`)} onPress={onBookAgain} />
    );
  }

  const action = ['withdraw', 'cancel'].find((name) => booking.allowed_actions.includes(name));
  if (!action) return null;
  const policyText = getPolicyText(booking, t);
  return (
    <>
      <Button
        requiresNetwork
        variant="destructive"
        label={t(`client.${action}`)}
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
