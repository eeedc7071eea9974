import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { styles } from '../../styles/components/sales/SalesRow.styles';
import Divider from '../Divider';
import ListRow from '../ListRow';
import Text from '../Text';

/**
 * A ListRow with an `amount`. Adjacent rows of a virtualized list draw one card between the row
 * with `isFirst` and the row with `isLast`. A narrow screen gives the icon's width to the name.
 */
export default function SalesRow({ icon, amount, amountTone, isFirst, isLast, ...rowProps }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider />}
      <ListRow
        icon={isNarrow ? undefined : icon}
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
