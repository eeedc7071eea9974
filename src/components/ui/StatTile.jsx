import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { styles } from '../../styles/components/ui/StatTile.styles';
import { fontScaleLimits } from '../../styles/theme';
import Text from './Text';

/** A figure with its label. Props: `label`, `value`, `isOnHeader`, `isThirdWidth`, `onLayout`. */
export default function StatTile({ label, value, isOnHeader = false, isThirdWidth, onLayout }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <View
      accessible
      onLayout={onLayout}
      style={[
        styles.tile,
        isOnHeader ? styles.header : styles.light,
        isNarrow && styles.narrow,
        (isThirdWidth ?? !isNarrow) && styles.thirdWidth,
      ]}
    >
      <Text
        variant="caption"
        tone={isOnHeader ? 'onHeaderSecondary' : 'secondary'}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={!isOnHeader && styles.strongLabel}
      >
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'subheading' : 'heading'}
        tone={isOnHeader ? 'onHeader' : 'default'}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {value}
      </Text>
    </View>
  );
}
