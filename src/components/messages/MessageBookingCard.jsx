import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateTime } from '../../lib/format/dates';
import { joinDetails, preventLineBreaks } from '../../lib/format/text';
import { styles } from '../../styles/components/messages/MessageBookingCard.styles';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Text from '../ui/Text';

function getStatus(booking) {
  if (booking.lifecycle_status === 'cancelled') return { name: 'cancelled', tone: 'danger' };
  if (booking.paid_cents > 0) return { name: 'paid', tone: 'success' };
  return booking.due_cents > 0
    ? { name: 'unpaid', tone: 'warning' }
    : { name: 'booked', tone: 'success' };
}

/** A booking that the guide added. Props: `booking`, `isOwn`, `onPress`. */
export default function MessageBookingCard({ booking, isOwn, onPress }) {
  const { t } = useTranslation('messages');
  const status = getStatus(booking);

  return (
    <Card onPress={onPress} style={[styles.card, isOwn && styles.ownCard]}>
      <View style={styles.trip}>
        <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {booking.package_title}
          </Text>
          <Text variant="secondary">
            {joinDetails(
              formatDateTime(booking.local_date, booking.local_time),
              preventLineBreaks(t('people', { count: booking.party_size })),
            )}
          </Text>
        </View>
      </View>
      <View style={styles.amounts}>
        <Text tone="default">
          {booking.amount_cents > 0 ? t('booking.total', booking) : t('price.free')}
        </Text>
        <Badge tone={status.tone} label={t(`booking.${status.name}`, booking)} />
      </View>
    </Card>
  );
}
