import { AccessibilityInfo, TextInput } from 'react-native';

function undoClippedScroll({ target }) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Fills the gaps in react-native-web that the app's libraries run into. */
export function patchReactNativeWeb() {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  // react-native-web always reports a screen reader, which expands the week strip to a month.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  // Focusing a field in an opening sheet makes the browser scroll the sheet's clipped container.
  document.addEventListener('scroll', undoClippedScroll, true);
}
