import { View } from 'react-native';

import { formatPartySize, formatZonedTimeRange } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/clientBooking/ClientHeadline.styles';
import { fontScaleLimits } from '../../styles/theme';
import Text from '../ui/Text';
import BookingStatusBadge from '../bookingDetail/BookingStatusBadge';

/** The status, party size, title and time of `booking`, for GradientHeader. */
export default function ClientHeadline({ booking }) {
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: fontScaleLimits.compact };
  return (
    <View style={styles.headline}>
      <View style={styles.status}>
        <BookingStatusBadge booking={booking} />
        <Text variant="label" tone="onHeaderSecondary" {...textProps}>
          {formatPartySize(booking.party_size)}
        </Text>
      </View>
      <Text role="heading" aria-level={2} variant="title" tone="onHeader" {...textProps}>
        {booking.package_title}
      </Text>
      <Text tone="onHeaderSecondary" {...textProps} numberOfLines={3}>
        {formatZonedTimeRange(booking)}
      </Text>
    </View>
  );
}
