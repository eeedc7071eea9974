import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { getNoticeValues } from '../../lib/bookings/bookingNotices';
import { styles } from '../../styles/components/clientBooking/BookingSuccess.styles';
import { colors } from '../../styles/theme';
import Card from '../ui/Card';
import Text from '../ui/Text';

const ICON_ANIMATION = ZoomIn.delay(150).duration(300);

/** Confirms a booking or a request that the client has just made, and says what happens next. */
export default function BookingSuccess({ booking }) {
  const { t } = useTranslation('booking');
  const isRequest = booking.lifecycle_status === 'pending';
  const Icon = isRequest ? Send : Check;
  const values = getNoticeValues(booking);

  return (
    <Card role="status" style={styles.card}>
      <Animated.View entering={ICON_ANIMATION} style={styles.circle}>
        <Icon size={26} strokeWidth={isRequest ? 2 : 3} color={colors.white} />
      </Animated.View>
      <View style={styles.text}>
        <Text variant="heading">{t(isRequest ? 'success.requested' : 'success.booked')}</Text>
        <Text variant="secondary">
          {t(isRequest ? 'notices.client.pending.message' : 'success.bookedMessage', values)}
        </Text>
      </View>
    </Card>
  );
}
