import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';

const MAX_REASON_LENGTH = 100;

/**
 * The guide's private reason for blocking a slot or a time range.
 * Props: `control`, `name`, `draft` (from `useTextDraft`).
 */
export default function BlockReasonField({ control, name, draft }) {
  const { t } = useTranslation('calendar');
  return (
    <FormField
      control={control}
      name={name}
      rules={{ onChange: ({ target }) => draft.setText(target.value) }}
      label={t('fields.reason')}
      placeholder={t('fields.reasonPlaceholder')}
      maxLength={MAX_REASON_LENGTH}
      returnKeyType="done"
    />
  );
}
