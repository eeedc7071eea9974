import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the user leaves a screen while `isDirty` is true.
 * Render `<DiscardSheet {...sheetProps} />`, and call `allowLeave()` before navigating after a save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeave,
    sheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
    },
  };
}
