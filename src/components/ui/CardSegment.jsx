import { View } from 'react-native';

import { styles } from '../../styles/components/ui/CardSegment.styles';
import Divider from './Divider';

/** A row of a virtualized list. Those from `isFirst` to `isLast` draw one card together. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider />}
      {children}
    </View>
  );
}
