import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  formatPartySize,
  getWordingValues,
  isClientNotified,
} from '../../lib/bookings/bookingText';
import { formatDateTime } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import Avatar from '../ui/Avatar';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import FormScrollView from '../forms/FormScrollView';
import ListCard from '../ui/lists/ListCard';
import QueryState from '../ui/states/QueryState';
import SectionHeader from '../ui/layout/SectionHeader';
import SlotPicker from '../forms/dates/SlotPicker';
import MessageField from '../forms/MessageField';
import SlotPickerSkeleton from '../forms/dates/SlotPickerSkeleton';

const WARNING_REASONS = ['blocked', 'overlap'];

/** A guide may use any slot with free seats, also one that clients cannot book. */
function listTargetSlots(slots, booking) {
  return slots
    .filter((slot) => slot.id !== booking.slot_id)
    .map((slot) => ({ ...slot, seats_available: slot.seats_left - slot.seats_held }));
}

export default function RescheduleForm({
  control,
  booking,
  slotsQuery,
  selectedSlotId,
  onSelectSlot,
  onOpenCurrentSlot,
}) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);
  const isNotified = isClientNotified(booking);
  const currentRow = {
    leading: <Avatar name={booking.client_name} />,
    title: joinDetails(booking.client_name, formatPartySize(booking.party_size)),
    subtitle: t('reschedule.current', {
      title: booking.package_title,
      time: formatDateTime(booking.local_date, booking.local_time),
    }),
  };

  function getCaption({ unavailable_reason: reason, seats_available: seatCount }) {
    const hasWarning = seatCount >= booking.party_size && WARNING_REASONS.includes(reason);
    return hasWarning ? t(`reschedule.captions.${reason}`) : undefined;
  }

  function renderSlots(slots) {
    const targetSlots = listTargetSlots(slots, booking);
    if (targetSlots.length === 0) {
      return (
        <>
          <Banner
            tone="warning"
            title={t('reschedule.noSlotsTitle')}
            message={t('reschedule.noSlotsMessage')}
          />
          <Button
            variant="outline"
            icon={Users}
            label={t('guide.slotBookings')}
            onPress={onOpenCurrentSlot}
          />
        </>
      );
    }
    return (
      <>
        <SlotPicker
          slots={targetSlots}
          partySize={booking.party_size}
          initialDate={booking.local_date}
          selectedSlotId={selectedSlotId}
          getCaption={getCaption}
          onSelect={onSelectSlot}
        />
        {isNotified ? <MessageField control={control} recipientName={values.client} /> : null}
        <Banner
          message={t(isNotified ? 'reschedule.notified' : 'reschedule.notNotified', values)}
        />
      </>
    );
  }

  return (
    <FormScrollView>
      <ListCard rows={[currentRow]} />
      <SectionHeader title={t('reschedule.newTime')} />
      <QueryState isCompact query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {renderSlots}
      </QueryState>
    </FormScrollView>
  );
}
