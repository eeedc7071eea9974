import { View } from 'react-native';

import { formatPartySize, formatZonedTime } from '../../lib/bookings/bookingText';
import { formatPrice } from '../../lib/format/prices';
import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/handovers/HandoverTrip.styles';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** One of a handover's trips. With `onPress` it opens that trip. `note` ends the card. */
export default function HandoverTrip({ trip, guide, partySize, options, note, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Avatar name={guide.display_name} photoUrl={guide.photo_url} />
        <View style={styles.text}>
          <Text variant="subheading">{trip.package_title}</Text>
          <Text variant="secondary">{guide.display_name}</Text>
        </View>
        <Text variant="heading" tone="accent">
          {formatPrice(trip.amount_cents, trip.currency)}
        </Text>
      </View>
      <View>
        <Text variant="bodyStrong">{formatZonedTime(trip)}</Text>
        <Text variant="secondary">{joinDetails(formatPartySize(partySize), options)}</Text>
      </View>
      {note ? (
        <Text variant="secondary" tone="default">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
