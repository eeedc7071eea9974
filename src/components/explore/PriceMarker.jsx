import { View } from 'react-native';

import { styles } from '../../styles/components/explore/PriceMarker.styles';
import Text from '../ui/Text';

/** `countLabel` says how many packages the marker stands for, when it is more than one. */
export default function PriceMarker({ price, countLabel, isSelected }) {
  return (
    <View style={[styles.marker, isSelected && styles.selected]}>
      <Text variant="control" tone={isSelected ? 'onHeader' : 'default'} allowFontScaling={false}>
        {price}
      </Text>
      {countLabel ? (
        <Text
          variant="captionStrong"
          tone={isSelected ? 'onHeaderSecondary' : 'accent'}
          allowFontScaling={false}
        >
          {countLabel}
        </Text>
      ) : null}
    </View>
  );
}
