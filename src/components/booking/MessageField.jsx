import { useTranslation } from 'react-i18next';

import FormField from '../FormField';

export const MAX_NOTE_LENGTH = 1000;

/** The optional `message` field that a guide sends with a change. Props: `control`, `recipientName`. */
export default function MessageField({ control, recipientName }) {
  const { t } = useTranslation('booking');
  return (
    <FormField
      control={control}
      name="message"
      label={t('messageLabel', { name: recipientName })}
      maxLength={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
