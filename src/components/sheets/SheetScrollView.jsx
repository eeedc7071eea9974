import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { useSheetStore } from '../../stores/sheetStore';

// The sheet's handle, plus the error line and the submit button below the focused field.
const KEYBOARD_CLEARANCE = 120;

/** The scrolling body of an open Sheet. `topInset` is the sheet's highest position. */
export default function SheetScrollView({ topInset, children }) {
  const scrollRef = useRef(null);

  useEffect(() => useSheetStore.getState().registerSheet(), []);

  // The keyboard shortens a tall sheet, and iOS then leaves the focused field out of view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const offset = topInset + KEYBOARD_CLEARANCE;
      if (input)
        scrollRef.current?.scrollResponderScrollNativeHandleToKeyboard(input, offset, true);
    });
    return () => subscription.remove();
  }, [topInset]);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      {children}
    </BottomSheetScrollView>
  );
}
