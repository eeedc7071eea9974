import { useTranslation } from 'react-i18next';

import TextField from '../TextField';

const MAX_MESSAGE_LENGTH = 1000;

/** The guide's message to a slot's guests. It takes TextField's props. */
export default function MessageField(fieldProps) {
  const { t } = useTranslation('calendar');
  return (
    <TextField
      multiline
      label={t('fields.optionalMessage')}
      maxLength={MAX_MESSAGE_LENGTH}
      {...fieldProps}
    />
  );
}
