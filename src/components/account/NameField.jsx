import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../lib/limits';
import FormField from '../forms/FormField';

/** The form field `display_name`. Other props go to FormField. */
export default function NameField(props) {
  const { t } = useTranslation('account');
  const validate = (name) => name.trim() !== '' || t('details.nameRequired');

  return (
    <FormField
      name="display_name"
      rules={{ validate }}
      label={t('details.name')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}
