import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../../lib/bookings/bookingText';
import Button from '../ui/controls/Button';

/** Opens a conversation. Props: `name`, `isQuestion` ("Ask" for "Message"), and Button's. */
export default function MessageButton({ name, isQuestion = false, ...buttonProps }) {
  const { t } = useTranslation('messages');

  return (
    <Button
      isSmall
      variant="outline"
      icon={MessagesSquare}
      label={t(isQuestion ? 'actions.ask' : 'actions.message', { name: getFirstName(name) })}
      {...buttonProps}
    />
  );
}
