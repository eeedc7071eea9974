import { useTranslation } from 'react-i18next';

import { MAX_BLOCK_REASON_LENGTH } from '../../lib/limits';
import FormField from '../forms/FormField';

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
      maxLength={MAX_BLOCK_REASON_LENGTH}
      returnKeyType="done"
    />
  );
}
