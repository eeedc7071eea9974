import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import ListCard from '../ui/lists/ListCard';

/**
 * The changes that the client can make to `booking`, and the way to ask for any other. `onOpen`
 * receives the name of a route that takes `bookingId`.
 */
export default function ChangeLinks({ booking, onOpen }) {
  const { t } = useTranslation('booking');
  const canChangeParty = booking.allowed_actions.includes('change_party');
  const canMove = booking.allowed_actions.includes('reschedule');
  const canAsk = booking.allowed_actions.includes('cancel') && booking.can_message;

  const rows = [
    canChangeParty && { icon: Users, title: t('change.title'), routeName: 'ChangeParty' },
    canMove && {
      icon: CalendarClock,
      title: t('reschedule.client.title'),
      routeName: 'RescheduleBooking',
    },
    canAsk &&
      !(canChangeParty && canMove) && {
        icon: MessageCircle,
        title: t('change.ask', getWordingValues(booking)),
        routeName: 'Conversation',
      },
  ]
    .filter(Boolean)
    .map(({ routeName, ...row }) => ({
      ...row,
      requiresNetwork: true,
      onPress: () => onOpen(routeName),
    }));

  return rows.length > 0 ? <ListCard rows={rows} /> : null;
}
