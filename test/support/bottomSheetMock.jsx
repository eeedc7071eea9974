import libraryMock from '@gorhom/bottom-sheet/mock';
import { useImperativeHandle, useState } from 'react';

// The library's mock renders a modal's content even while the modal is closed.
function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  function present() {
    setIsPresented(true);
    onChange?.(0);
  }

  function dismiss() {
    if (isPresented) {
      setIsPresented(false);
      onDismiss?.();
    }
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss }));

  return isPresented ? (
    <>
      {children}
      {Footer ? <Footer /> : null}
    </>
  ) : null;
}

module.exports = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetFooter: ({ children }) => children,
};
