import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../lib/errorToast';
import { useRequireSignIn } from '../queries/accounts/session';
import { useJoinWaitlist, useLeaveWaitlist } from '../queries/schedule/waitlists';
import { useOpenSheet } from './useOpenSheet';

/**
 * Runs WaitlistSheet for a client with these waitlist `entries`. Returns its `sheetProps`, and
 * `openWaitlist({ slot, title, partySize })`, which asks a visitor to sign in first.
 */
export function useWaitlistSheet(entries) {
  const { t } = useTranslation('waitlist');
  const { requireSignIn } = useRequireSignIn();
  const { subject, openSheet, closeWithSuccess, getSheetProps } = useOpenSheet();
  const join = useJoinWaitlist();
  const leave = useLeaveWaitlist();
  const slotId = subject?.slot.id;

  function openWaitlist(offer) {
    if (requireSignIn()) openSheet('waitlist', offer);
  }

  async function submitParty(partySize) {
    await join.mutateAsync({ slotId, partySize });
    closeWithSuccess(t('joined'));
  }

  function submitLeave() {
    leave.mutate(slotId, { onSuccess: () => closeWithSuccess(t('left')), onError: showErrorToast });
  }

  const sheetProps = {
    ...getSheetProps('waitlist'),
    offer: subject,
    entry: entries.find((entry) => entry.slot.id === slotId),
    onSubmit: submitParty,
    onLeave: submitLeave,
    isLeaving: leave.isPending,
    isDismissible: !join.isPending && !leave.isPending,
  };
  return { sheetProps, openWaitlist };
}
