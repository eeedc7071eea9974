import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/**
 * Binds a field to react-hook-form: `<FormField control name rules component={DateField} label />`.
 * `component` (TextField by default) receives `value`, `onChange`, `onBlur`, `error`, `ref` and
 * the remaining props. It can be any field, Stepper, SwitchRow or SegmentedControl.
 */
export default function FormField({
  control,
  name,
  rules,
  component: Field = TextField,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const error = fieldState.error ? fieldState.error.message || t('fields.required') : undefined;

  return (
    <Field
      ref={registerInput}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={error}
      {...fieldProps}
    />
  );
}
