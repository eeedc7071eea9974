import { useTranslation } from 'react-i18next';

import NoteField from './NoteField';

/** The optional `message` field that a guide sends with a change. Props: `control`, `recipientName`. */
export default function MessageField({ control, recipientName }) {
  const { t } = useTranslation('booking');
  return (
    <NoteField
      control={control}
      name="message"
      label={t('messageLabel', { name: recipientName })}
    />
  );
}
