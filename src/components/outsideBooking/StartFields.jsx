import { useTranslation } from 'react-i18next';

import { hasStartedToday } from '../../lib/bookings/outsideBookingForm';
import { formatDate } from '../../lib/format/dates';
import { radius } from '../../styles/theme';
import FormField from '../forms/FormField';
import DateField from '../forms/dates/DateField';
import SlotPicker from '../forms/dates/SlotPicker';
import TimeField from '../forms/dates/TimeField';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import SegmentedControl from '../ui/controls/SegmentedControl';
import QueryState from '../ui/states/QueryState';
import Skeleton from '../ui/states/Skeleton';

const SLOT_PICKER_HEIGHT = 142;

function ScheduledStart({ bookingForm }) {
  const { t } = useTranslation('sales');
  const { form, tripPackage, slotsQuery, slots, slot, localDate, today } = bookingForm;
  const hasSlotOnDate = slots.some(({ local_date: date }) => date === localDate);

  /** `pressedDate` is given when the guide pressed a day, and not one of its times. */
  function selectSlot(selectedSlot, pressedDate) {
    const isSelected = selectedSlot && !(pressedDate && hasStartedToday(selectedSlot, today));
    form.setValue('slot_id', isSelected ? selectedSlot.id : null);
    form.setValue('local_date', pressedDate ?? selectedSlot.local_date, { shouldDirty: true });
  }

  function getCaption(offeredSlot) {
    if (offeredSlot.conflict) return t(`conflict.${offeredSlot.conflict}.caption`);
    const isStartedWithRoom =
      hasStartedToday(offeredSlot, today) && offeredSlot.seats_available > 0;
    return isStartedWithRoom ? t('form.started') : undefined;
  }

  return (
    <QueryState
      query={slotsQuery}
      isInline
      skeleton={<Skeleton height={SLOT_PICKER_HEIGHT} borderRadius={radius.button} />}
    >
      {() => (
        <>
          {localDate && !hasSlotOnDate && !slot ? (
            <Banner message={t('form.noSlotOnDate', { date: formatDate(localDate) })} />
          ) : null}
          <SlotPicker
            key={tripPackage.id}
            slots={slots}
            selectedSlotId={slot?.id ?? null}
            isPrivate={tripPackage.pricing_unit === 'group'}
            initialDate={localDate}
            getCaption={getCaption}
            onSelect={selectSlot}
          />
        </>
      )}
    </QueryState>
  );
}

/** Chooses a scheduled slot, or any date and time. `bookingForm` is from useOutsideBookingForm. */
export default function StartFields({ bookingForm, timeZoneName }) {
  const { t } = useTranslation('sales');
  const { form, hasNoSlots, isCustomTime } = bookingForm;
  const { control } = form;

  return (
    <>
      {hasNoSlots ? null : (
        <FormField
          control={control}
          name="isCustomTime"
          component={SegmentedControl}
          label={t('form.when')}
          options={[
            { value: false, label: t('form.scheduled') },
            { value: true, label: t('form.customTime') },
          ]}
        />
      )}
      {isCustomTime ? (
        <>
          <FormField
            control={control}
            name="local_date"
            component={DateField}
            label={t('form.date')}
          />
          <FormField
            control={control}
            name="local_time"
            component={TimeField}
            label={t('form.time')}
            hint={t('form.customTimeHint')}
          />
        </>
      ) : (
        <ScheduledStart bookingForm={bookingForm} />
      )}
      {timeZoneName ? (
        <Text variant="secondary">{t('form.timeZone', { timeZoneName })}</Text>
      ) : null}
    </>
  );
}
