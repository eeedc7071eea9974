import { memo } from 'react';
import { View } from 'react-native';

import { formatPartySize } from '../../lib/bookings/bookingText';
import { formatShortDate, formatTime } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/calendar/BookingResultRow.styles';
import Avatar from '../ui/Avatar';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** A booking outside its day: who, which trip and when. Props: `booking`, `onPress(id)`. */
function BookingResultRow({ booking, onPress }) {
  const details = joinDetails(
    formatShortDate(booking.local_date),
    formatTime(booking.local_time),
    formatPartySize(booking.party_size),
  );

  return (
    <Card onPress={() => onPress(booking.id)} style={styles.card}>
      <Avatar name={booking.client_name} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={1} style={styles.name}>
            {booking.client_name}
          </Text>
          <BookingStatusBadge booking={booking} />
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {booking.package_title}
        </Text>
        <Text variant="secondary">{details}</Text>
      </View>
    </Card>
  );
}

export default memo(BookingResultRow);
