import { useEffect, useEffectEvent } from 'react';

import { getSettlement } from '../../lib/payments/bookingMoney';
import { useOpenSheet } from './useOpenSheet';

function isActionAllowed(booking, name) {
  if (!booking) return false;
  if (name === 'settle_refund') return getSettlement(booking) !== null;
  return booking.allowed_actions.includes(name);
}

/**
 * `useOpenSheet` for a booking's screen. A sheet that is named after one of `allowed_actions` closes
 * when the booking no longer allows it: the action succeeded, even if its response was lost, or the
 * other party acted first. `onActionGone(name)` then runs.
 */
export function useBookingSheets(booking, onActionGone) {
  const sheets = useOpenSheet();
  const isAllowed = (name) => isActionAllowed(booking, name);
  const isActionGone = sheets.subject?.wasAllowed && !isAllowed(sheets.openName);
  const shouldClose = Boolean(sheets.openName && isActionGone);

  const closeGoneSheet = useEffectEvent(() => {
    sheets.closeSheet();
    onActionGone?.(sheets.openName);
  });
  useEffect(() => {
    if (shouldClose) closeGoneSheet();
  }, [shouldClose]);

  return {
    ...sheets,
    openSheet: (name) => sheets.openSheet(name, { wasAllowed: isAllowed(name) }),
  };
}
