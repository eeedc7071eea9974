import { View } from 'react-native';

import { styles } from '../../styles/components/ui/Divider.styles';

/** A horizontal rule between the rows of a Card. */
export default function Divider() {
  return <View style={styles.divider} />;
}
