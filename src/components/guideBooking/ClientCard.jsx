import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import {
  formatPartySize,
  formatTripPeriod,
  getWordingValues,
} from '../../lib/bookings/bookingText';
import { formatOptions } from '../../lib/bookings/priceText';
import { formatPhone } from '../../lib/format/phone';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/guideBooking/ClientCard.styles';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';
import NoteBlock from '../bookingDetail/NoteBlock';
import MessageButton from '../messages/MessageButton';
import TimeLeftBadge from '../requests/TimeLeftBadge';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Stars from '../ui/Stars';
import ContactButtons from '../ui/controls/ContactButtons';
import ListRow from '../ui/lists/ListRow';

const ATTENDANCE_TONES = { checked_in: 'success', no_show: 'danger' };

/** Who booked what, as the guide sees it. Props: `booking`, `onMessage`. */
export default function ClientCard({ booking, onMessage }) {
  const { t } = useTranslation('booking');
  const isNarrow = useIsNarrowScreen();
  const { client_name: name, client_phone: phone, attendance } = booking;
  const summary = joinDetails(formatPartySize(booking.party_size), booking.package_title);
  const options = formatOptions(booking.items);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={isNarrow ? null : <Avatar name={name} />}
        title={name}
        subtitle={phone ? formatPhone(phone) : t('guide.noPhone')}
        trailing={<ContactButtons phone={phone} name={name} />}
        style={styles.row}
      />
      <Divider />
      <ListRow
        icon={Calendar}
        title={formatTripPeriod(booking)}
        subtitle={options ? `${summary}\n${options}` : summary}
        style={styles.row}
      />
      <View style={styles.badges}>
        <BookingStatusBadge booking={booking} />
        {booking.allowed_actions.includes('approve') ? (
          <TimeLeftBadge deadline={booking.expires_at} />
        ) : null}
        {attendance ? (
          <Badge tone={ATTENDANCE_TONES[attendance]} label={t(`guide.attendance.${attendance}`)} />
        ) : null}
        {booking.review ? <Stars rating={booking.review.rating} /> : null}
      </View>
      <NoteBlock
        label={t(`guide.note.${booking.source}`, getWordingValues(booking))}
        text={booking.contact_note}
      />
      <NoteBlock label={t('guide.ownMessage')} text={booking.guide_message} />
      {booking.can_message ? <MessageButton name={name} onPress={onMessage} /> : null}
    </Card>
  );
}
