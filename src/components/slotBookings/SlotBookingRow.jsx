import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { formatOptions } from '../../lib/bookings/priceText';
import { formatMoney } from '../../lib/format/money';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/slotBookings/SlotBookingRow.styles';
import { colors, feedback } from '../../styles/theme';
import CardSegment from '../ui/CardSegment';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import Touchable from '../ui/controls/Touchable';
import PartyBadges from '../waivers/PartyBadges';
import PaymentBadge from './PaymentBadge';

const MARKS = {
  checked_in: { Icon: Check, color: colors.white, style: styles.checkedIn },
  no_show: { Icon: X, color: colors.danger, style: styles.noShow },
  unmarked: { Icon: Check, color: colors.textDisabled },
};

function CheckInButton({ booking, onSetAttendance }) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const isCheckedIn = booking.attendance === 'checked_in';
  const { Icon, color, style } = MARKS[booking.attendance ?? 'unmarked'];

  return (
    <Touchable
      role="checkbox"
      aria-label={t('guests.checkInName', { name: booking.client_name })}
      aria-checked={isCheckedIn}
      disabled={!isOnline}
      onPress={() => onSetAttendance(booking.id, isCheckedIn ? null : 'checked_in')}
      style={[styles.mark, style, !isOnline && feedback.disabled]}
    >
      <Icon size={20} color={color} />
    </Touchable>
  );
}

/**
 * A booking in the guest list. `isFirst` and `isLast` go to CardSegment.
 * Props: `booking`, `onPress(id)`, `onSetAttendance(id, attendance)`, `onRecordPayment(id)`.
 */
function SlotBookingRow({ booking, isFirst, isLast, onPress, onSetAttendance, onRecordPayment }) {
  const { t } = useTranslation('calendar');
  const dueAmount = formatMoney(booking.due_cents, booking.currency, { compact: true });
  const details = joinDetails(
    booking.attendance === 'no_show' && t('guests.noShow'),
    formatOptions(booking.items),
    booking.source === 'outside' && t('guests.outsideBooking'),
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {booking.lifecycle_status === 'pending' ? (
          <View style={[styles.mark, styles.pending]}>
            <Clock size={20} color={colors.warning} />
          </View>
        ) : (
          <CheckInButton booking={booking} onSetAttendance={onSetAttendance} />
        )}
        <View style={styles.content}>
          <Touchable onPress={() => onPress(booking.id)} style={styles.text}>
            <Text variant="bodyStrong">{`${booking.client_name} · ${booking.party_size}`}</Text>
            {details ? <Text variant="secondary">{details}</Text> : null}
            {booking.contact_note ? (
              <Text variant="secondary" numberOfLines={2}>
                {t('guests.note', { note: booking.contact_note })}
              </Text>
            ) : null}
          </Touchable>
          {booking.allowed_actions.includes('record_payment') ? (
            <Button
              isSmall
              requiresNetwork
              variant="outline"
              label={t('payments:actions.collect', { amount: dueAmount })}
              onPress={() => onRecordPayment(booking.id)}
            />
          ) : (
            <PaymentBadge booking={booking} />
          )}
          <PartyBadges booking={booking} />
        </View>
      </View>
    </CardSegment>
  );
}

export default memo(SlotBookingRow);
