import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import Button from '../ui/controls/Button';
import ScrollRow from '../ui/lists/ScrollRow';

/** The guide's shortcuts above the field. Props: `onAddBooking`, the optional `onRequestPayment`. */
export default function ConversationActions({ onAddBooking, onRequestPayment }) {
  const { t } = useTranslation('messages');
  const hasIcons = !useIsNarrowScreen();

  return (
    <ScrollRow>
      <Button
        isSmall
        requiresNetwork
        variant="outline"
        icon={hasIcons ? CalendarPlus : undefined}
        label={t('actions.addBooking')}
        onPress={onAddBooking}
      />
      {onRequestPayment ? (
        <Button
          isSmall
          requiresNetwork
          variant="outline"
          icon={hasIcons ? CreditCard : undefined}
          label={t('actions.requestPayment')}
          onPress={onRequestPayment}
        />
      ) : null}
    </ScrollRow>
  );
}
