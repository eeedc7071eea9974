import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimeAgo } from '../../lib/format/dates';
import { styles } from '../../styles/components/messages/ConversationCard.styles';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import CountBadge from '../ui/CountBadge';
import Text from '../ui/Text';

function getPreview({ text, is_own: isOwn }, t) {
  if (!text) return t(isOwn ? 'list.ownBooking' : 'list.booking');
  const line = text.replaceAll(/\s+/g, ' ');
  return isOwn ? t('list.ownMessage', { text: line }) : line;
}

/** Props: `conversation`, and `onPress(conversation)`. */
function ConversationCard({ conversation, onPress }) {
  const { t } = useTranslation('messages');
  const { other_party: otherParty, last_message: lastMessage, unread_count: count } = conversation;
  const name = otherParty.display_name;
  const isUnread = count > 0;
  const preview = getPreview(lastMessage, t);
  const timeAgo = formatTimeAgo(lastMessage.created_at);

  return (
    <Card
      aria-label={t(isUnread ? 'list.unreadLabel' : 'list.label', {
        name,
        preview,
        timeAgo,
        count,
      })}
      onPress={() => onPress(conversation)}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <Avatar name={name} photoUrl={otherParty.photo_url} />
      <View style={styles.text}>
        <View style={styles.row}>
          <Text variant="subheading" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            tone={isUnread ? 'accent' : 'secondary'}
          >
            {timeAgo}
          </Text>
        </View>
        {conversation.package_title ? (
          <Text variant="label" numberOfLines={1}>
            {conversation.package_title}
          </Text>
        ) : null}
        <View style={styles.row}>
          <Text
            variant="secondary"
            tone={isUnread ? 'default' : 'secondary'}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={count} />
        </View>
      </View>
    </Card>
  );
}

export default memo(ConversationCard);
