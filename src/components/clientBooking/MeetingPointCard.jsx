import Backpack from 'lucide-react-native/icons/backpack';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/clientBooking/MeetingPointCard.styles';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Divider from '../ui/Divider';
import Button from '../ui/controls/Button';
import ListRow from '../ui/lists/ListRow';

/** Where an upcoming `booking` meets and what to bring. */
export default function MeetingPointCard({ booking, isExporting, onOpenMaps, onAddToCalendar }) {
  const { t } = useTranslation('booking');
  const { name, directions } = booking.meeting_point;

  return (
    <Card variant="flush">
      <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
      <View style={styles.details}>
        <ListRow icon={MapPin} title={name || t('client.meetingPoint')} subtitle={directions} />
        <View style={styles.actions}>
          <Button
            isSmall
            icon={Navigation}
            label={t('client.openMaps')}
            onPress={onOpenMaps}
            style={styles.action}
          />
          {booking.lifecycle_status === 'confirmed' ? (
            <Button
              isSmall
              requiresNetwork
              variant="outline"
              icon={CalendarPlus}
              label={t('client.addToCalendar')}
              isLoading={isExporting}
              onPress={onAddToCalendar}
              style={styles.action}
            />
          ) : null}
        </View>
        {booking.equipment_notes ? (
          <>
            <Divider />
            <ListRow
              icon={Backpack}
              title={t('client.equipmentNotes')}
              subtitle={booking.equipment_notes}
            />
          </>
        ) : null}
      </View>
    </Card>
  );
}
