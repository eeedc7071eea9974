import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime, uses24HourClock } from '../../lib/format/dates';
import { styles } from '../../styles/components/sheets/TimeSheet.styles';
import { fontScaleLimits } from '../../styles/theme';
import FieldFrame from '../forms/FieldFrame';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import SegmentedControl from '../ui/controls/SegmentedControl';
import Touchable from '../ui/controls/Touchable';
import Sheet from './Sheet';

const DEFAULT_TIME = '09:00';
const NOON = 12;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function NumberGrid({ label, numbers, value, onChange, formatLabel }) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-label={`${label} ${formatLabel(number)}`}
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={styles.cell}
          >
            <View style={[styles.tile, number === value && styles.selected]}>
              <Text
                variant="bodyStrong"
                tone={number === value ? 'onHeader' : 'default'}
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {formatLabel(number)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

function TimePicker({ initialTime, onSelect }) {
  const { t } = useTranslation();
  const [initialHour, initialMinute] = initialTime.split(':').map(Number);
  const [hour, setHour] = useState(initialHour);
  const [minute, setMinute] = useState(initialMinute);
  const is24Hour = uses24HourClock();
  const periodStart = hour < NOON ? 0 : NOON;
  const time = `${padNumber(hour)}:${padNumber(minute)}`;

  return (
    <>
      {is24Hour ? null : (
        <SegmentedControl
          options={[
            { value: 0, label: t('timePicker.am') },
            { value: NOON, label: t('timePicker.pm') },
          ]}
          value={periodStart}
          onChange={(nextPeriodStart) => setHour(nextPeriodStart + (hour % NOON))}
        />
      )}
      <NumberGrid
        label={t('timePicker.hour')}
        numbers={is24Hour ? HOURS : HOURS.slice(periodStart, periodStart + NOON)}
        value={hour}
        onChange={setHour}
        formatLabel={is24Hour ? padNumber : (number) => number % NOON || NOON}
      />
      <NumberGrid
        label={t('timePicker.minute')}
        numbers={MINUTES}
        value={minute}
        onChange={setMinute}
        formatLabel={padNumber}
      />
      <Button
        label={t('timePicker.confirm', { time: formatTime(time) })}
        onPress={() => onSelect(time)}
      />
    </>
  );
}

/** Chooses an 'HH:mm' time in 5-minute steps. Props: `isOpen`, `onClose`, `title`, `value`, `onSelect`. */
export default function TimeSheet({ title, value, onSelect, onClose, ...sheetProps }) {
  const { t } = useTranslation();

  function selectTime(time) {
    onClose();
    onSelect(time);
  }

  return (
    <Sheet title={title ?? t('fields.selectTime')} onClose={onClose} {...sheetProps}>
      <TimePicker initialTime={value || DEFAULT_TIME} onSelect={selectTime} />
    </Sheet>
  );
}
