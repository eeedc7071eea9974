import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, isInCurrentYear } from '../../../lib/format/dates';
import DateSheet from '../../sheets/DateSheet';
import PickerField from '../PickerField';

/**
 * Chooses a 'yyyy-MM-dd' date. Props: `value`, `onChange`, `minDate`, `maxDate`, `isClearable`
 * (adds a button that sets null), and PickerField's.
 */
export default function DateField({
  label,
  value,
  onChange,
  minDate,
  maxDate,
  isClearable = false,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const dateStyle = value && isInCurrentYear(value) ? 'default' : 'dayMonthYear';

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueText={value ? formatDate(value, dateStyle) : undefined}
        placeholder={t('fields.selectDate')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <DateSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onSelect={onChange}
        minDate={minDate}
        maxDate={maxDate}
        isClearable={isClearable}
      />
    </>
  );
}
