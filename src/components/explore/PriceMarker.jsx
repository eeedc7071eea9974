import { View } from 'react-native';

import { styles } from '../../styles/components/explore/PriceMarker.styles';
import Text from '../ui/Text';

/** `extraCount` is the number of further packages at the same pin. */
export default function PriceMarker({ price, extraCount, isSelected }) {
  return (
    <View style={[styles.marker, isSelected && styles.selected]}>
      <Text variant="control" tone={isSelected ? 'onHeader' : 'default'} allowFontScaling={false}>
        {price}
      </Text>
      {extraCount > 0 ? (
        <Text
          variant="captionStrong"
          tone={isSelected ? 'onHeaderSecondary' : 'accent'}
          allowFontScaling={false}
        >
          +{extraCount}
        </Text>
      ) : null}
    </View>
  );
}
