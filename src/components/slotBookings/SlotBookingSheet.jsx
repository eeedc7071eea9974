import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../lib/format/phone';
import Sheet from '../sheets/Sheet';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Text from '../ui/Text';
import ContactButtons from '../ui/controls/ContactButtons';
import ListCard from '../ui/lists/ListCard';
import PartyAnswers from '../waivers/PartyAnswers';

/**
 * One booking's note, phone number and actions.
 * Props: `booking`, `onOpenBooking(id)`, `onSetAttendance(id, attendance)`, and Sheet's.
 */
export default function SlotBookingSheet({
  booking,
  onOpenBooking,
  onSetAttendance,
  ...sheetProps
}) {
  const { t } = useTranslation('calendar');
  const isRequest = booking.lifecycle_status === 'pending';
  const isNoShow = booking.attendance === 'no_show';

  const rows = [
    booking.client_phone && {
      title: formatPhone(booking.client_phone),
      trailing: <ContactButtons phone={booking.client_phone} name={booking.client_name} />,
    },
    {
      icon: FileText,
      title: t('guests.openBooking'),
      subtitle: t(isRequest ? 'guests.openRequestHint' : 'guests.openBookingHint'),
      onPress: () => onOpenBooking(booking.id),
    },
    !isRequest && {
      icon: isNoShow ? Undo2 : UserX,
      tone: isNoShow ? 'neutral' : 'danger',
      title: t(isNoShow ? 'guests.clearNoShow' : 'guests.markNoShow'),
      subtitle: isNoShow ? undefined : t('guests.markNoShowHint'),
      requiresNetwork: true,
      hasChevron: false,
      onPress: () => onSetAttendance(booking.id, isNoShow ? null : 'no_show'),
    },
  ];

  return (
    <Sheet
      title={booking.client_name}
      subtitle={t('people', { count: booking.party_size })}
      {...sheetProps}
    >
      {booking.contact_note ? (
        <Card variant="inset">
          <Text>{t('guests.note', { note: booking.contact_note })}</Text>
        </Card>
      ) : null}
      {booking.guest_form?.needs_name_check ? (
        <Banner tone="warning" message={t('waivers:party.checkNamesInBooking')} />
      ) : null}
      <PartyAnswers booking={booking} />
      <ListCard rows={rows.filter(Boolean)} />
    </Sheet>
  );
}
