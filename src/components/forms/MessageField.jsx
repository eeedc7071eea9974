import { useTranslation } from 'react-i18next';

import NoteField from './NoteField';

/**
 * The optional `message` field that a guide sends with a change. Other props go to NoteField.
 * Props: `recipientName` (omitted for all guests of a slot), `draft` (from `useTextDraft`).
 */
export default function MessageField({ recipientName, draft, ...fieldProps }) {
  const { t } = useTranslation('booking');
  return (
    <NoteField
      name="message"
      label={recipientName ? t('messageLabel', { name: recipientName }) : t('guestsMessageLabel')}
      rules={{ onChange: ({ target }) => draft?.setText(target.value) }}
      {...fieldProps}
    />
  );
}
