import { View } from 'react-native';

import { formatCountdown, formatTripSummary } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/myTrips/NextBookingCard.styles';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Text from '../ui/Text';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';

/** The client's soonest booking. Props: `booking`, `onOpen(bookingId)`. */
export default function NextBookingCard({ booking, onOpen }) {
  return (
    <Card variant="flush" onPress={() => onOpen(booking.id)}>
      <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
      <Badge tone="light" label={formatCountdown(booking)} style={styles.countdown} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="subheading" numberOfLines={2} style={styles.title}>
            {booking.package_title}
          </Text>
          <BookingStatusBadge booking={booking} />
        </View>
        <Text variant="secondary">{formatTripSummary(booking)}</Text>
      </View>
    </Card>
  );
}
