import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { startPayoutOnboarding } from '../../../lib/api/resources/guideProfile';
import { useServices } from '../../device/services';
import { useInvalidateProfileData } from '../catalog/guideProfile';

/**
 * Runs the payment provider's onboarding. `page` is set while the web view has to be shown.
 * Returning from the provider proves nothing, so both flows end by reading the profile again.
 */
export function usePayoutOnboarding(profileQuery) {
  const { browser, haptics } = useServices();
  const invalidateProfileData = useInvalidateProfileData();
  const [page, setPage] = useState(null);

  const finish = useMutation({
    async mutationFn() {
      setPage(null);
      const { data: profile } = await profileQuery.refetch({ throwOnError: true });
      if (profile.payouts_enabled) haptics.notifySuccess();
      invalidateProfileData();
    },
  });

  const start = useMutation({
    async mutationFn() {
      finish.reset();
      const onboarding = await startPayoutOnboarding();
      if (onboarding.presentation_mode === 'browser') {
        await browser.openFlow(onboarding.url);
        finish.mutate();
      } else {
        setPage({ url: onboarding.url, returnUrl: onboarding.return_url });
      }
    },
  });

  return {
    page,
    isPending: start.isPending || finish.isPending,
    error: start.error ?? finish.error,
    startOnboarding: () => start.mutate(),
    finishOnboarding: () => finish.mutate(),
  };
}
