import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWordingValues, hasPublicGuide } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/clientBooking/GuideCard.styles';
import NoteBlock from '../bookingDetail/NoteBlock';
import MessageButton from '../messages/MessageButton';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import ContactButtons from '../ui/controls/ContactButtons';
import ListRow from '../ui/lists/ListRow';

/** The guide of `booking`, their latest message, and the client's own note. */
export default function GuideCard({ booking, onOpenProfile, onMessage }) {
  const { t } = useTranslation('booking');
  const { guide } = booking;
  const hasProfile = hasPublicGuide(booking);

  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          leading={<Avatar name={guide.display_name} photoUrl={guide.photo_url} />}
          title={guide.display_name}
          subtitle={t('client.yourGuide')}
          hasChevron={hasProfile && !guide.phone}
          onPress={hasProfile ? onOpenProfile : undefined}
          style={styles.guide}
        />
        <ContactButtons phone={guide.phone} name={guide.display_name} />
      </View>
      <NoteBlock
        label={t('client.guideMessage', getWordingValues(booking))}
        text={booking.guide_message}
      />
      <NoteBlock label={t('client.ownNote')} text={booking.is_upcoming && booking.contact_note} />
      {booking.can_message ? (
        <MessageButton name={guide.display_name} onPress={onMessage} style={styles.message} />
      ) : null}
    </Card>
  );
}
