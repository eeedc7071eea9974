import { useCurrentUserRefresh } from '../hooks/queries/accounts/account';
import { useClientBookingsSync } from '../hooks/queries/bookings/bookings';
import { usePushRegistration } from '../hooks/device/usePushRegistration';
import {
  useSessionExpiry,
  useSignedOutSessionRevocation,
  useUnfinishedAccountGuard,
} from '../hooks/queries/accounts/sessionEffects';

/** Runs the app-wide effects that need a ready navigation container. Renders nothing. */
export default function SessionEffects() {
  useCurrentUserRefresh();
  useClientBookingsSync();
  usePushRegistration();
  useSessionExpiry();
  useSignedOutSessionRevocation();
  useUnfinishedAccountGuard();

  return null;
}
