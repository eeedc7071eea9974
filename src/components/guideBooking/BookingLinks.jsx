import Ban from 'lucide-react-native/icons/ban';
import Compass from 'lucide-react-native/icons/compass';
import Contact from 'lucide-react-native/icons/contact';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookings/bookingText';
import ListCard from '../ui/lists/ListCard';

/** The guide's less frequent actions on `booking`. */
export default function BookingLinks({
  booking,
  isInviting,
  canHandOver,
  onHandOver,
  onInvite,
  onChangeParty,
  onEdit,
  onOpenClient,
  onOpenSlot,
  onOpenPackage,
  onEmail,
  onBlock,
}) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);
  const rows = [
    booking.allowed_actions.includes('invite_review') && {
      icon: Star,
      title: t('guide.invite'),
      requiresNetwork: true,
      disabled: isInviting,
      onPress: onInvite,
    },
    booking.allowed_actions.includes('change_party') && {
      icon: UserPen,
      title: t('change.title'),
      requiresNetwork: true,
      onPress: onChangeParty,
    },
    booking.allowed_actions.includes('edit') && {
      icon: Pencil,
      title: t('guide.edit'),
      requiresNetwork: true,
      onPress: onEdit,
    },
    booking.client_record_id && {
      icon: Contact,
      title: t('clients:client.open'),
      requiresNetwork: true,
      onPress: onOpenClient,
    },
    canHandOver && {
      icon: Handshake,
      title: t('handover:entry.title'),
      subtitle: t('handover:entry.hint'),
      requiresNetwork: true,
      onPress: onHandOver,
    },
    { icon: Users, title: t('guide.slotBookings'), onPress: onOpenSlot },
    { icon: Compass, title: t('tripPage'), requiresNetwork: true, onPress: onOpenPackage },
    booking.client_email && {
      icon: Mail,
      title: t('guide.email', values),
      subtitle: booking.client_email,
      onPress: onEmail,
    },
    booking.can_message && {
      icon: Ban,
      tone: 'danger',
      title: t('safety:block.action', { name: values.client }),
      requiresNetwork: true,
      onPress: onBlock,
    },
  ];

  return <ListCard rows={rows.filter(Boolean)} />;
}
