import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, toLocalDate } from '../../lib/format/dates';
import { styles } from '../../styles/components/reviews/ReviewCard.styles';
import { colors } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Stars from '../ui/Stars';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import IconButton from '../ui/controls/IconButton';

/** Props: `review`, `guideName` (for the reply), and the optional `onReply(review)` and `onReport(review)`. */
function ReviewCard({ review, guideName, onReply, onReport }) {
  const { t } = useTranslation('reviews');
  const name = review.author_name;

  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={name} size={36} />
        <View style={styles.author}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary">{formatDate(toLocalDate(review.created_at), 'monthYear')}</Text>
        </View>
        <Stars rating={review.rating} />
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
      <View style={styles.row}>
        <Text variant="caption" style={styles.trip}>
          {review.package_title} · {t(`review.source.${review.source}`)}
        </Text>
        {onReport ? (
          <IconButton
            variant="plain"
            icon={Flag}
            color={colors.placeholder}
            label={t('review.report', { name })}
            onPress={() => onReport(review)}
            style={styles.reportButton}
          />
        ) : null}
      </View>
      {review.reply_text ? (
        <View style={styles.reply}>
          <Text variant="label" tone="default">
            {t('review.replyFrom', { name: guideName })}
          </Text>
          <Text>{review.reply_text}</Text>
        </View>
      ) : null}
      {onReply && !review.reply_text ? (
        <Button
          variant="outline"
          isSmall
          requiresNetwork
          icon={Reply}
          label={t('reply.action')}
          aria-label={t('reply.title', { name })}
          onPress={() => onReply(review)}
          style={styles.replyButton}
        />
      ) : null}
    </Card>
  );
}

export default memo(ReviewCard);
