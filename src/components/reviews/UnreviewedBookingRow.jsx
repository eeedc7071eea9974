import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatShortDate, toLocalDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/reviews/UnreviewedBookingRow.styles';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

const CHANNEL_ICONS = { email: Mail, sms: MessageCircle, share: Share };

/** A completed booking with its invite button. Props: `booking`, `isInviting`, `onInvite(bookingId)`. */
function UnreviewedBookingRow({ booking, isInviting, onInvite }) {
  const { t } = useTranslation('reviews');
  const {
    channel,
    client_name: name,
    invited_at: invitedAt,
    is_invite_expired: isExpired,
  } = booking;

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" numberOfLines={3}>
          {formatShortDate(booking.local_date)} · {booking.package_title}
        </Text>
        {invitedAt ? (
          <Badge
            tone={isExpired ? 'warning' : 'success'}
            label={
              isExpired
                ? t('invite.expired')
                : t('invite.invitedOn', { date: formatShortDate(toLocalDate(invitedAt)) })
            }
            style={styles.badge}
          />
        ) : null}
      </View>
      <Button
        isSmall
        requiresNetwork
        variant={invitedAt && !isExpired ? 'outline' : 'primary'}
        icon={CHANNEL_ICONS[channel]}
        label={t(invitedAt ? 'invite.resend' : `invite.channels.${channel}`)}
        aria-label={t(invitedAt ? 'invite.resendLabel' : `invite.channelLabels.${channel}`, {
          name,
        })}
        isLoading={isInviting}
        onPress={() => onInvite(booking.id)}
      />
    </Card>
  );
}

export default memo(UnreviewedBookingRow);
