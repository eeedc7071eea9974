import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';
import TextField from '../forms/TextField';

const CODE_LENGTH = 6;

// `maxLength` would cut a pasted "123 456" before its space is removed.
function CodeInput({ value, onChange, onComplete, ...props }) {
  function handleChange(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.();
    }
  }
  return <TextField {...props} value={value} onChange={handleChange} />;
}

/** The form field `code`, with the system's code autofill. `onComplete` follows the last digit. */
export default function CodeField(props) {
  const { t } = useTranslation('auth');
  const validate = (code) => code.length === CODE_LENGTH || t('code.incomplete');

  return (
    <FormField
      name="code"
      rules={{ validate }}
      component={CodeInput}
      label={t('code.label')}
      hint={t('code.hint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
