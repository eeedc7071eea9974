import { formatWithMask } from 'react-native-mask-input';

import { createPhoneMask } from '../../lib/format/phone';
import TextField from './TextField';

function applyPhoneMask(text) {
  return formatWithMask({ text: text.trim(), mask: createPhoneMask }).masked;
}

/** A TextField that groups a phone number of any country as it is typed. Its value is that text. */
export default function PhoneField({ value, onChange, ...textFieldProps }) {
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      value={applyPhoneMask(value ?? '')}
      onChange={(text) => onChange(applyPhoneMask(text))}
      {...textFieldProps}
    />
  );
}
