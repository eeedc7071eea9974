import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime } from '../../lib/format/dates';
import { isClosedSlot } from '../../lib/schedule/calendar';
import { formatSeatCount, formatUnavailableReason } from '../../lib/schedule/slotLabels';
import { styles } from '../../styles/components/calendar/SlotCard.styles';
import PaymentBadge from '../slotBookings/PaymentBadge';
import Badge from '../ui/Badge';
import CapacityBar from '../ui/CapacityBar';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';
import AgendaRow from './AgendaRow';
import ClosedCard from './ClosedCard';

// The guest list shows the rest in a virtualized list.
const MAX_BOOKING_ROW_COUNT = 6;
const CLOSED_ICONS = { cancelled: CalendarX, blocked: Ban, overlap: Lock };

function BookingRow({ booking, onPress }) {
  const { t } = useTranslation('calendar');
  const detail =
    booking.source === 'outside'
      ? t('slot.outsideParty', { count: booking.party_size })
      : t('people', { count: booking.party_size });

  return (
    <Touchable onPress={() => onPress(booking.id)} style={styles.booking}>
      <View style={styles.bookingText}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.clientName}>
          {booking.client_name}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <PaymentBadge booking={booking} />
    </Touchable>
  );
}

function ClosedSlotCard({ slot, label, onPress }) {
  const { t } = useTranslation('calendar');
  const { cancellation } = slot;
  const owedCount = cancellation?.is_cancelled
    ? cancellation.failed_refunds.length + cancellation.cash_refunds.length
    : 0;

  return (
    <ClosedCard
      aria-label={label}
      icon={CLOSED_ICONS[slot.unavailable_reason]}
      title={slot.package_title}
      subtitle={formatUnavailableReason(slot)}
      badge={
        owedCount > 0 ? (
          <Badge tone="warning" label={t('slot.refundsOwed', { count: owedCount })} />
        ) : null
      }
      onPress={onPress}
    />
  );
}

/**
 * Props: `slot` (an AgendaSlot), `date` (the day on show), `timeZone` (the calendar's),
 * `onOpenSlot(id)`, `onOpenBooking(id)`.
 */
function SlotCard({ slot, date, timeZone, onOpenSlot, onOpenBooking }) {
  const { t } = useTranslation('calendar');
  const reason = formatUnavailableReason(slot);
  const seatCount = formatSeatCount(slot);
  const isClosed = isClosedSlot(slot);
  const label = [slot.package_title, formatTime(slot.local_time), !isClosed && seatCount, reason]
    .filter(Boolean)
    .join(', ');
  const openSlot = () => onOpenSlot(slot.id);

  return (
    <AgendaRow period={slot} date={date}>
      {isClosed ? (
        <ClosedSlotCard slot={slot} label={label} onPress={openSlot} />
      ) : (
        <Card variant="flush" style={styles.card}>
          <Touchable aria-label={label} onPress={openSlot} style={styles.summary}>
            <View style={styles.titleRow}>
              <Text variant="subheading" numberOfLines={2} style={styles.title}>
                {slot.package_title}
              </Text>
              <Text variant="secondary">{seatCount}</Text>
            </View>
            <CapacityBar
              capacity={slot.capacity}
              confirmedCount={slot.guest_count}
              heldCount={slot.seats_held}
            />
            {slot.time_zone === timeZone ? null : (
              <Text variant="secondary">
                {t('agenda.timeZone', { zone: slot.time_zone_abbreviation })}
              </Text>
            )}
            {slot.allowed_actions.includes('run') ? (
              <Text variant="secondary" tone="accent">
                {t('minimum.needed', {
                  min: slot.minimum.guest_count,
                  count: slot.minimum.needed_count,
                })}
              </Text>
            ) : null}
            {reason ? <Text variant="secondary">{reason}</Text> : null}
          </Touchable>
          {slot.bookings.slice(0, MAX_BOOKING_ROW_COUNT).map((booking) => (
            <BookingRow key={booking.id} booking={booking} onPress={onOpenBooking} />
          ))}
          {slot.bookings.length > MAX_BOOKING_ROW_COUNT ? (
            <Touchable onPress={openSlot} style={styles.booking}>
              <Text variant="control" tone="accent">
                {t('slot.seeAllBookings', { count: slot.bookings.length })}
              </Text>
            </Touchable>
          ) : null}
        </Card>
      )}
    </AgendaRow>
  );
}

export default memo(SlotCard);
