import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '../../styles/theme';

// The height of BottomBar above the keyboard, plus the focused field's error line.
const KEYBOARD_CLEARANCE = 120;

/** A ScrollView with the page margin that keeps the focused field above the keyboard. */
export default function FormScrollView({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
