import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { styles } from '../../styles/components/reviews/RatingField.styles';
import { colors } from '../../styles/theme';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';

const RATINGS = [1, 2, 3, 4, 5];

/** Five stars to choose from. Props: `label`, `value` (null before a choice), `onChange`, `error`. */
export default function RatingField({ label, value, onChange, error }) {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();

  function selectRating(rating) {
    haptics.selectionChanged();
    onChange(rating);
  }

  return (
    <View style={styles.field}>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('list.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Star
              size={38}
              strokeWidth={1.5}
              color={rating <= value ? colors.accent : colors.placeholder}
              fill={rating <= value ? colors.accent : colors.transparent}
            />
          </Touchable>
        ))}
      </View>
      <Text
        aria-live="polite"
        variant="control"
        tone={error ? 'danger' : 'secondary'}
        align="center"
      >
        {error ?? t(`write.ratingNames.${value ?? 'none'}`)}
      </Text>
    </View>
  );
}
