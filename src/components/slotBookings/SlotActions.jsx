import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasHandoverOptions } from '../../lib/bookings/handoverText';
import { styles } from '../../styles/components/slotBookings/SlotActions.styles';
import Button from '../ui/controls/Button';
import ListCard from '../ui/lists/ListCard';
import WaiverExportButton from '../waivers/WaiverExportButton';

/** The `allowed_actions` of a `slot`, its waitlist and its handovers. `onSelect` receives a name. */
export default function SlotActions({ slot, handoverOptions, onSelect }) {
  const { t } = useTranslation('calendar');
  const hasBookings = slot.bookings.length > 0;
  const waitingCount = slot.waitlist_party_sizes.length;
  const handoverCount = handoverOptions?.handovers.length;
  const actionNames = [
    ...slot.allowed_actions,
    waitingCount > 0 && 'waitlist',
    hasBookings && hasHandoverOptions(handoverOptions) && 'hand_over',
  ];
  const hasSignatures = slot.bookings.some(({ guests }) => guests.some((guest) => guest.is_signed));
  const rowActions = [
    {
      name: 'waitlist',
      icon: Hourglass,
      title: t('waitlist:guide.title', { count: waitingCount }),
      subtitle: t('waitlist:guide.hint'),
    },
    {
      name: 'add_booking',
      icon: UserPlus,
      title: t('guests.addWalkUp'),
      subtitle: t('roomFor', { count: slot.free_seat_count }),
    },
    { name: 'message', icon: Megaphone, title: t('message.title'), subtitle: t('message.hint') },
    {
      name: 'move',
      icon: CalendarClock,
      title: t('move.title'),
      subtitle: t(hasBookings ? 'move.hint' : 'move.hintWithoutGuests'),
    },
    {
      name: 'hand_over',
      icon: Handshake,
      title: t('handover:entry.title'),
      subtitle: handoverCount
        ? t('handover:entry.open', { count: handoverCount })
        : t('handover:entry.hint'),
    },
  ];
  const rows = rowActions
    .filter(({ name }) => actionNames.includes(name))
    .map(({ name, ...row }) => ({ ...row, requiresNetwork: true, onPress: () => onSelect(name) }));

  return (
    <View style={styles.actions}>
      {rows.length > 0 ? <ListCard rows={rows} /> : null}
      {hasSignatures ? <WaiverExportButton filter={{ slot_id: slot.id }} /> : null}
      {slot.allowed_actions.includes('cancel') ? (
        <Button
          requiresNetwork
          variant="destructive"
          icon={CloudLightning}
          label={t(hasBookings ? 'cancellation.open' : 'cancellation.openWithoutGuests')}
          onPress={() => onSelect('cancel')}
        />
      ) : null}
    </View>
  );
}
