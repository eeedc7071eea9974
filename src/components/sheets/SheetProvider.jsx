import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useSheetStore } from '../../stores/sheetStore';
import { styles } from '../../styles/components/sheets/Sheet.styles';

/** Draws every Sheet above `children`, which screen readers cannot reach while one is open. */
export default function SheetProvider({ children }) {
  const isCovered = useSheetStore((state) => state.openSheetCount > 0);

  return (
    <BottomSheetModalProvider>
      <View
        // Without it, toggling the two props below would move the native screens to a new parent.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
