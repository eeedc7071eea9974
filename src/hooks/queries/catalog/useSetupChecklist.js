import { useNavigation } from '@react-navigation/native';

import { useOwnGuideProfile } from './guideProfile';
import { useCurrentUser } from '../accounts/session';

const STEPS = [
  { name: 'profile', field: 'has_profile', routeName: 'GuideSetup' },
  { name: 'package', field: 'has_package', routeName: 'PackageEditor' },
  { name: 'payouts', field: 'has_payouts', routeName: 'Payouts' },
  { name: 'link', field: 'has_shared_link', routeName: 'ShareLink' },
];

/** Returns the props of SetupChecklist. `isVisible` is true while the guide has an open step. */
export function useSetupChecklist() {
  const navigation = useNavigation();
  const hasProfile = Boolean(useCurrentUser()?.has_guide_profile);
  const profile = useOwnGuideProfile().data;

  const steps = STEPS.filter(
    ({ name }) => name !== 'payouts' || profile?.payout_status !== 'unavailable',
  ).map((step) => ({
    ...step,
    isDone: Boolean(profile?.checklist[step.field]),
    isDisabled: !hasProfile && step.name !== 'profile',
  }));
  const isLoaded = !hasProfile || profile !== undefined;

  return {
    isVisible: isLoaded && steps.some((step) => !step.isDone),
    steps,
    onOpenStep: (step) => navigation.navigate(step.routeName),
    onImport: hasProfile ? () => navigation.navigate('Import') : undefined,
  };
}
