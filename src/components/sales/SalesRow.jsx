import { View } from 'react-native';

import { styles } from '../../styles/components/sales/SalesRow.styles';
import Divider from '../Divider';
import ListRow from '../ListRow';
import Text from '../Text';

/**
 * A ListRow with an `amount`. Adjacent rows of a virtualized list draw one card between the row
 * with `isFirst` and the row with `isLast`.
 */
export default function SalesRow({ amount, amountTone, isFirst, isLast, ...rowProps }) {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider />}
      <ListRow
        trailing={
          <Text variant="bodyStrong" tone={amountTone}>
            {amount}
          </Text>
        }
        {...rowProps}
      />
    </View>
  );
}
