import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, layout } from '../../styles/theme';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five read-only stars. Props: `rating`, `size`. */
export default function Stars({ rating, size = 14 }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('rating.stars', { rating })} style={layout.row}>
      {STAR_VALUES.map((value) => {
        const color = value <= Math.round(rating) ? colors.accent : colors.inputBorder;
        return <Star key={value} size={size} color={color} fill={color} />;
      })}
    </View>
  );
}
