import { TextInput } from 'react-native';

function undoClippedScroll({ target }) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Fills the gaps in react-native-web that the app's libraries run into. */
export function patchReactNativeWeb() {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  // Focusing a field in an opening sheet makes the browser scroll the sheet's clipped container.
  document.addEventListener('scroll', undoClippedScroll, true);
}
