import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';

// The server decides what is valid. This only catches an obvious slip before a request.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** The form field `email`. Other props go to FormField. */
export default function EmailField(props) {
  const { t } = useTranslation('auth');
  const rules = {
    required: t('email.required'),
    pattern: { value: EMAIL_PATTERN, message: t('errors:fieldErrors.invalid_email') },
  };

  return (
    <FormField
      name="email"
      rules={rules}
      label={t('email.label')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
