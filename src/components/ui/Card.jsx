import { View } from 'react-native';

import { styles } from '../../styles/components/ui/Card.styles';
import Touchable from './controls/Touchable';

/**
 * A white bordered surface. With `onPress` it is one button, so it must hold no other button.
 * Props: `onPress`, and `variant`: 'padded' (default), 'list' (ListRow and Divider children),
 * 'flush' (an edge-to-edge picture) or 'inset' (a tinted summary in a sheet).
 */
export default function Card({ variant = 'padded', onPress, style, ...viewProps }) {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}
