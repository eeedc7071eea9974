import { View } from 'react-native';

import { styles } from '../../styles/components/ui/SummaryRow.styles';
import Text from './Text';

/** A line of a price summary. Props: `label`, `value`, `tone` of the value, `isStrong`, `isTotal`. */
export default function SummaryRow({
  label,
  value,
  tone,
  isStrong = Boolean(tone),
  isTotal = false,
}) {
  const valueVariant = isStrong ? 'bodyStrong' : 'body';

  return (
    <View accessible style={styles.row}>
      <Text variant={isTotal ? 'subheading' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : valueVariant}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}
