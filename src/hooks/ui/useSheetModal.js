import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/**
 * Drives an imperative BottomSheetModal from `isOpen`, and closes it on Android's back button.
 * Returns the `ref`, `onChange` and `onDismiss` props of the modal.
 */
export function useSheetModal({ isOpen, onClose, isDismissible }) {
  const navigation = useNavigation();
  const modalRef = useRef(null);
  const statusRef = useRef('closed');
  // The modal keeps its previous callbacks during the closing animation.
  const latestPropsRef = useRef({ isOpen, onClose });

  useEffect(() => {
    latestPropsRef.current = { isOpen, onClose };
  });

  const syncModal = useCallback(() => {
    const shouldBeOpen = latestPropsRef.current.isOpen;
    if (shouldBeOpen && statusRef.current === 'closed') {
      statusRef.current = 'open';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!shouldBeOpen && statusRef.current !== 'closed') {
      statusRef.current = 'closing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, []);

  useEffect(syncModal, [isOpen, syncModal]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) latestPropsRef.current.onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isDismissible]);

  // Sheets are drawn above the navigator, so one would cover a screen that a link, a notification
  // or an expired session opens.
  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation.addListener('blur', () => latestPropsRef.current.onClose());
  }, [isOpen, navigation]);

  // The modal ignores `dismiss` before its first layout, so the call is repeated once it has opened.
  const onChange = useCallback(
    (snapIndex) => {
      if (snapIndex < 0) return;
      statusRef.current = 'open';
      syncModal();
    },
    [syncModal],
  );

  const onDismiss = useCallback(() => {
    const wasClosedByUser = statusRef.current === 'open';
    statusRef.current = 'closed';
    if (wasClosedByUser) latestPropsRef.current.onClose();
    else syncModal();
  }, [syncModal]);

  return { ref: modalRef, onChange, onDismiss };
}
