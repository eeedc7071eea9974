import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, formatRating } from '../../lib/format/locale';
import { styles } from '../../styles/components/reviews/RatingSummary.styles';
import { colors, fontScaleLimits } from '../../styles/theme';
import Card from '../ui/Card';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

/** The average beside one bar for each rating. `summary` has the rating fields of a ReviewPage. */
export default function RatingSummary({ summary }) {
  const { t } = useTranslation('reviews');
  const { rating_avg: average, rating_count: totalCount } = summary;

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="display" maxFontSizeMultiplier={fontScaleLimits.compact}>
          {formatRating(average)}
        </Text>
        <Stars rating={average} />
        <Text variant="secondary">{t('reviewCount', { count: totalCount })}</Text>
      </View>
      <View style={styles.bars}>
        {summary.rating_breakdown.map(({ rating, review_count: count }) => (
          <View
            key={rating}
            accessible
            role="img"
            aria-label={t('list.barLabel', { rating, count })}
            style={styles.barRow}
          >
            <Text variant="captionStrong" style={styles.rating}>
              {rating}
            </Text>
            <Star size={11} color={colors.placeholder} fill={colors.placeholder} />
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
            </View>
            <Text variant="caption" align="right" style={styles.count}>
              {formatNumber(count)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
