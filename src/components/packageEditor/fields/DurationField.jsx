import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, formatDuration } from '../../../lib/format/dates';
import { MAX_DURATION_MIN } from '../../../lib/limits';
import { styles } from '../../../styles/components/packageEditor/fields/DurationField.styles';
import PickerField from '../../forms/PickerField';
import Stepper from '../../forms/Stepper';
import Sheet from '../../sheets/Sheet';
import Button from '../../ui/controls/Button';
import Chip from '../../ui/controls/Chip';

const MAX_DAY_COUNT = Math.floor(MAX_DURATION_MIN / MINUTES_PER_DAY);
const PRESETS_MIN = [1, 1.5, 2, 3, 4, 6, 8].map((hourCount) => hourCount * MINUTES_PER_HOUR);

const UNITS = [
  {
    labelKey: 'editor.durationDays',
    unitMin: MINUTES_PER_DAY,
    modulus: MAX_DAY_COUNT + 1,
    step: 1,
  },
  { labelKey: 'editor.durationHours', unitMin: MINUTES_PER_HOUR, modulus: 24, step: 1 },
  { labelKey: 'editor.durationMinutes', unitMin: 1, modulus: 60, step: 15 },
];

function DurationPicker({ initialDurationMin, onSelect }) {
  const { t } = useTranslation('catalog');
  const [durationMin, setDurationMin] = useState(initialDurationMin);

  function renderStepper({ labelKey, unitMin, modulus, step }) {
    const unitCount = Math.floor(durationMin / unitMin) % modulus;
    const changeCount = (nextCount) =>
      setDurationMin(Math.min(durationMin + (nextCount - unitCount) * unitMin, MAX_DURATION_MIN));
    return (
      <Stepper
        key={labelKey}
        label={t(labelKey)}
        value={unitCount}
        min={0}
        max={modulus - step}
        step={step}
        onChange={changeCount}
      />
    );
  }

  return (
    <>
      <View style={styles.presets}>
        {PRESETS_MIN.map((presetMin) => (
          <Chip
            key={presetMin}
            label={formatDuration(presetMin)}
            isSelected={presetMin === durationMin}
            onPress={() => onSelect(presetMin)}
          />
        ))}
      </View>
      {UNITS.map(renderStepper)}
      <Button
        label={t('editor.durationConfirm', {
          duration: formatDuration(durationMin, { long: true }),
        })}
        disabled={durationMin === 0}
        onPress={() => onSelect(durationMin)}
      />
    </>
  );
}

/** Chooses a number of minutes. Props: `value`, `onChange`, and PickerField's. */
export default function DurationField({ label, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDuration(durationMin) {
    setIsOpen(false);
    onChange(durationMin);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={formatDuration(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <DurationPicker initialDurationMin={value} onSelect={selectDuration} />
      </Sheet>
    </>
  );
}
