import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from '../sheets/OptionSheet';
import PickerField from './PickerField';

/** Chooses one of `options` (see OptionSheet). Props: `value`, `onChange`, and PickerField's. */
export default function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label}
        placeholder={t('fields.select')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value ?? null}
        onSelect={onChange}
      />
    </>
  );
}
