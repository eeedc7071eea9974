import { useTranslation } from 'react-i18next';

import { formatZonedTime, getWordingValues } from '../../lib/bookings/bookingText';
import { formatForeignTimeZone } from '../../lib/format/dates';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import DateTimeFields from '../forms/dates/DateTimeFields';
import SlotPicker from '../forms/dates/SlotPicker';
import SlotPickerSkeleton from '../forms/dates/SlotPickerSkeleton';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import SegmentedControl from '../ui/controls/SegmentedControl';
import SectionHeader from '../ui/layout/SectionHeader';
import QueryState from '../ui/states/QueryState';
import BookingSummary from './BookingSummary';
import ClientNoticeFields from './ClientNoticeFields';

function MovePolicy({ booking, preview }) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);
  const deadline = preview?.free_cancellation_until;

  if (!preview) return <Banner message={t('reschedule.client.effect', values)} />;
  if (!deadline) return <Banner tone="warning" message={t('reschedule.client.noFreePeriod')} />;
  const time = formatZonedTime(deadline);
  return <Banner tone="success" message={t('reschedule.client.freeUntil', { ...values, time })} />;
}

/**
 * @param {object} props
 * @param {object} props.control Of `isCustomTime`, `local_date`, `local_time` and `message`.
 * @param {boolean} props.isCustomTime Offers any date and time in place of the slots.
 * @param {object} [props.preview] For a client, the preview of the move to the selected slot.
 */
export default function RescheduleForm({
  control,
  booking,
  slotsQuery,
  isCustomTime,
  selectedSlotId,
  preview,
  onSelectSlot,
  onMessageGuide,
}) {
  const { t } = useTranslation('booking');
  const isGuide = booking.role === 'guide';

  function getCaption({ conflict, seats_available: seatCount }) {
    if (seatCount < booking.party_size) return undefined;
    if (conflict) return t(`reschedule.captions.${conflict}`);
    return booking.pricing_unit === 'group' ? t('reschedule.captions.open') : undefined;
  }

  function renderSlots(slots) {
    if (slots.length === 0) {
      return (
        <Banner
          tone="warning"
          title={t('reschedule.client.noSlotsTitle')}
          message={t('reschedule.client.noSlotsMessage', getWordingValues(booking))}
          actionLabel={booking.can_message ? t('change.message') : undefined}
          onAction={onMessageGuide}
        />
      );
    }
    return (
      <>
        <SlotPicker
          slots={slots}
          partySize={booking.party_size}
          initialDate={slots.find((slot) => slot.local_date >= booking.local_date)?.local_date}
          selectedSlotId={selectedSlotId}
          getCaption={getCaption}
          onSelect={onSelectSlot}
        />
        {isGuide ? null : <MovePolicy booking={booking} preview={preview} />}
      </>
    );
  }

  return (
    <FormScrollView>
      <BookingSummary booking={booking} />
      <SectionHeader
        title={t('reschedule.newTime')}
        detail={formatForeignTimeZone(booking.time_zone)}
      />
      {isGuide && slotsQuery.data?.length !== 0 ? (
        <FormField
          control={control}
          name="isCustomTime"
          component={SegmentedControl}
          isLabelHidden
          label={t('sales:form.when')}
          options={[
            { value: false, label: t('sales:form.scheduled') },
            { value: true, label: t('sales:form.customTime') },
          ]}
        />
      ) : null}
      {isCustomTime ? (
        <>
          <DateTimeFields
            control={control}
            date={{ name: 'local_date', label: t('sales:form.date') }}
            time={{ name: 'local_time', label: t('sales:form.time') }}
          />
          <Text variant="secondary">{t('reschedule.customTimeHint')}</Text>
        </>
      ) : (
        <QueryState isCompact query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
          {renderSlots}
        </QueryState>
      )}
      {isGuide ? (
        <ClientNoticeFields control={control} booking={booking} subject="reschedule" />
      ) : null}
    </FormScrollView>
  );
}
