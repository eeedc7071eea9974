import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../../styles/components/ui/layout/BottomBar.styles';
import { spacing } from '../../../styles/theme';

/**
 * The bar at the bottom of a stack screen; it rises with the keyboard.
 * Props: `children` (stacked), and `leading` (a price shown to the left of the children).
 */
export default function BottomBar({ leading, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.bar, { paddingBottom }]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View style={leading ? styles.sideActions : styles.actions}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
