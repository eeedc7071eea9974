import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, formatRating } from '../../lib/format/locale';
import { styles } from '../../styles/components/ui/Rating.styles';
import { colors } from '../../styles/theme';
import Text from './Text';

/** "★ 4.9 (128)", or "★ New" without reviews. Props: `average`, `count` (optional), `isOnHeader`. */
export default function Rating({ average, count, isOnHeader = false, style }) {
  const { t } = useTranslation();
  const hasReviews = Boolean(average) && count !== 0;
  const rating = hasReviews ? formatRating(average) : t('rating.new');
  const label = hasReviews
    ? t(count ? 'rating.summary' : 'rating.stars', { rating, count })
    : rating;

  return (
    <View accessible role="img" aria-label={label} style={[styles.rating, style]}>
      <Star size={14} color={colors.accent} fill={colors.accent} />
      <Text variant="control" tone={isOnHeader ? 'onHeader' : 'default'}>
        {rating}
      </Text>
      {count ? (
        <Text variant="secondary" tone={isOnHeader ? 'onHeaderSecondary' : 'secondary'}>
          ({formatNumber(count)})
        </Text>
      ) : null}
    </View>
  );
}
