import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../../lib/format/dates';
import PickerField from '../PickerField';
import TimeSheet from '../../sheets/TimeSheet';

/** Chooses an 'HH:mm' time. Props: `value`, `onChange`, and PickerField's. */
export default function TimeField({ label, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        icon={Clock}
        valueText={value ? formatTime(value) : undefined}
        placeholder={t('fields.selectTime')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <TimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
