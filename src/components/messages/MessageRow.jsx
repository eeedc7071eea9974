import { memo } from 'react';
import { View } from 'react-native';

import {
  countDaysBetween,
  formatDate,
  formatRelativeDay,
  formatTime,
  toLocalDate,
  toLocalTime,
} from '../../lib/format/dates';
import { styles } from '../../styles/components/messages/MessageRow.styles';
import Text from '../ui/Text';
import MessageBookingCard from './MessageBookingCard';
import MessageBubble from './MessageBubble';

function formatDay(instant) {
  const localDate = toLocalDate(instant);
  const isRecent = countDaysBetween(localDate, toLocalDate()) <= 1;
  return isRecent ? formatRelativeDay(localDate) : formatDate(localDate);
}

/** A sent row of listMessageRows. Further props: `senderName`, `onOpenBooking(bookingId)`. */
function MessageRow({ message, isDayStart, hasTime, senderName, onOpenBooking }) {
  const { booking, is_own: isOwn } = message;

  return (
    <View style={styles.row}>
      {isDayStart ? (
        <Text variant="secondary" align="center" style={styles.day}>
          {formatDay(message.created_at)}
        </Text>
      ) : null}
      {booking ? (
        <MessageBookingCard
          booking={booking}
          isOwn={isOwn}
          onPress={() => onOpenBooking(booking.id)}
        />
      ) : (
        <MessageBubble text={message.text} isOwn={isOwn} senderName={senderName} />
      )}
      {hasTime ? (
        <Text variant="secondary" align={isOwn ? 'right' : 'left'}>
          {formatTime(toLocalTime(message.created_at))}
        </Text>
      ) : null}
    </View>
  );
}

export default memo(MessageRow);
