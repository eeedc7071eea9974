import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';

import { formatPartySize, formatStartTime } from '../../lib/bookings/bookingText';
import { formatOptions } from '../../lib/bookings/priceText';
import { formatPrice } from '../../lib/format/prices';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/requests/RequestCard.styles';
import { colors } from '../../styles/theme';
import NoteBlock from '../bookingDetail/NoteBlock';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';
import RequestButtons from './RequestButtons';
import TimeLeftBadge from './TimeLeftBadge';

/** Props: `booking`, `onOpen(bookingId)`, and RequestButtons' `onApprove` and `onDecline`. */
export default function RequestCard({ booking, onOpen, onApprove, onDecline }) {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(booking.id)} style={styles.summary}>
        <View style={styles.row}>
          <Avatar name={booking.client_name} />
          <View style={styles.titles}>
            <Text variant="subheading">{booking.client_name}</Text>
            <Text variant="secondary" numberOfLines={3}>
              {joinDetails(
                formatPartySize(booking.party_size),
                formatOptions(booking.items),
                booking.package_title,
              )}
            </Text>
          </View>
          <Text variant="heading" tone="accent">
            {formatPrice(booking.amount_cents, booking.currency)}
          </Text>
        </View>
        <View style={styles.schedule}>
          <View style={styles.date}>
            <Calendar size={16} color={colors.text} />
            <Text variant="bodyStrong" style={styles.dateText}>
              {formatStartTime(booking)}
            </Text>
          </View>
          {booking.is_capturing ? null : <TimeLeftBadge deadline={booking.expires_at} />}
        </View>
        <NoteBlock text={booking.contact_note} numberOfLines={4} />
      </Touchable>
      <RequestButtons booking={booking} onApprove={onApprove} onDecline={onDecline} />
    </Card>
  );
}
