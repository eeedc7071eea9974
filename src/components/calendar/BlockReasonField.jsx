import { useTranslation } from 'react-i18next';

import FormField from '../FormField';

const MAX_REASON_LENGTH = 100;

/** The guide's private reason for blocking a slot or a time range. Props: `control`, `name`. */
export default function BlockReasonField({ control, name }) {
  const { t } = useTranslation('calendar');
  return (
    <FormField
      control={control}
      name={name}
      label={t('fields.reason')}
      placeholder={t('fields.reasonPlaceholder')}
      maxLength={MAX_REASON_LENGTH}
      returnKeyType="done"
    />
  );
}
