import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatTime, isInCurrentYear } from '../../../lib/format/dates';
import { LOW_SEAT_COUNT } from '../../../lib/schedule/slotLabels';
import { styles } from '../../../styles/components/forms/dates/SlotPicker.styles';
import { feedback, fontScaleLimits } from '../../../styles/theme';
import DateSheet from '../../sheets/DateSheet';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';
import DayStrip from './DayStrip';

function TimeTile({ slot, caption, isSelected, isDisabled, isScarce, onPress }) {
  const time = formatTime(slot.local_time);

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={`${time}, ${caption}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected, isDisabled && feedback.disabled]}
      >
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={fontScaleLimits.compact}>
          {time}
        </Text>
        <Text
          variant="caption"
          tone={isScarce ? 'accent' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.caption}
        >
          {caption}
        </Text>
      </Touchable>
    </View>
  );
}

/**
 * Day tiles, a calendar button and the time tiles of the selected day.
 * @param {object} props
 * @param {{ id: string, local_date: string, local_time: string, seats_available: number }[]} props.slots
 *   In chronological order.
 * @param {string|null} props.selectedSlotId
 * @param {(slot: object|null, date?: string) => void} props.onSelect A change of day selects that
 *   day's first slot with enough seats, or null when it has none, and gives its date.
 * @param {number} [props.partySize] Slots with fewer available seats are disabled.
 * @param {boolean} [props.isPrivate] One party takes the whole slot, so no seats are "left".
 * @param {string} [props.initialDate] The day to show while no slot is selected.
 * @param {(slot: object) => string|undefined} [props.getCaption] Overrides "4 seats left".
 */
export default function SlotPicker({
  slots,
  selectedSlotId,
  onSelect,
  partySize = 1,
  isPrivate = false,
  initialDate,
  getCaption,
}) {
  const { t } = useTranslation();
  const [viewedDate, setViewedDate] = useState(initialDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedSlot = slots.find((slot) => slot.id === selectedSlotId);
  // The day stays in view when its selected slot sells out.
  if (selectedSlot && selectedSlot.local_date !== viewedDate)
    setViewedDate(selectedSlot.local_date);
  if (slots.length === 0) return <Text tone="secondary">{t('slotPicker.noSlots')}</Text>;

  const dates = [...new Set(slots.map((slot) => slot.local_date))];
  const bookableSlots = slots.filter((slot) => slot.seats_available >= partySize);
  const defaultDate = dates.includes(viewedDate)
    ? viewedDate
    : (bookableSlots[0] ?? slots[0]).local_date;
  const selectedDate = selectedSlot?.local_date ?? defaultDate;

  function selectDate(date) {
    if (date === selectedDate && selectedSlotId) return;
    setViewedDate(date);
    onSelect(bookableSlots.find((slot) => slot.local_date === date) ?? null, date);
  }

  function describeSeats({ seats_available: count }) {
    if (count === 0) return t('slotPicker.full');
    return t(isPrivate ? 'slotPicker.upTo' : 'seatsLeft', { count });
  }

  return (
    <View style={styles.picker}>
      {isInCurrentYear(selectedDate) ? null : (
        <Text variant="label">{formatDate(selectedDate, 'monthYear')}</Text>
      )}
      <DayStrip
        dates={dates}
        selectedDate={selectedDate}
        onSelect={selectDate}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      <View role="radiogroup" aria-label={t('fields.selectTime')} style={styles.grid}>
        {slots
          .filter((slot) => slot.local_date === selectedDate)
          .map((slot) => {
            const isBookable = slot.seats_available >= partySize;
            return (
              <TimeTile
                key={slot.id}
                slot={slot}
                caption={getCaption?.(slot) ?? describeSeats(slot)}
                isSelected={slot.id === selectedSlotId}
                isDisabled={!isBookable}
                isScarce={isBookable && !isPrivate && slot.seats_available <= LOW_SEAT_COUNT}
                onPress={() => onSelect(slot)}
              />
            );
          })}
      </View>
      <DateSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        value={selectedDate}
        onSelect={selectDate}
        minDate={dates[0]}
        maxDate={dates[dates.length - 1]}
        enabledDates={dates}
        markedDates={bookableSlots.map((slot) => slot.local_date)}
      />
    </View>
  );
}
