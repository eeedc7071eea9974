import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { listCheckoutsInProgress } from '../../../lib/api/resources/checkouts';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { useCurrentUser } from '../accounts/session';
import { useCompleteCheckout } from '../payments/checkout';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

/** Returns the user's accepted payments that have no booking yet, as after the app was closed. */
export function useCheckoutsInProgress() {
  const { data } = useScreenQuery({
    queryKey: queryKeys.bookings.checkoutsInProgress,
    queryFn: listCheckoutsInProgress,
    enabled: Boolean(useCurrentUser()),
  });
  return data?.items ?? [];
}

/** Asks for the outcome of `checkoutId` until there is one, and reports a refusal. */
export function useResumeCheckout(checkoutId) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const completion = useCompleteCheckout();

  function reportRefusal(error) {
    // useCompleteCheckout reports it while another screen has the focus.
    if (navigation.isFocused()) showTitledErrorToast(t('confirming.failed'), error);
  }

  const resumeCheckout = useEffectEvent(() =>
    completion.mutate(checkoutId, { onError: reportRefusal }),
  );
  useEffect(() => {
    if (checkoutId) resumeCheckout();
  }, [checkoutId]);
}
