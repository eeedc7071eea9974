import { PaymentGatewayError } from '../../adapters/paymentGateway.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { ApiError } from '../../domain/errors.js';
import { getPayoutReturnUrl } from '../../domain/urls.js';
import {
  findOwnGuideProfile,
  setPayoutAccountIfAbsent,
  updateGuideProfile,
} from '../../queries/catalog/guideProfiles.js';

async function ensurePayoutAccount({ database, paymentGateway }, user) {
  const profile = await findOwnGuideProfile(database, user.id);
  if (profile.payout_account_id) return profile.payout_account_id;

  const { accountId } = await paymentGateway.createPayoutAccount({
    idempotencyKey: user.id,
    email: user.email,
  });
  return setPayoutAccountIfAbsent(database, user.id, accountId);
}

export async function startPayoutOnboarding(context, user) {
  const { config, logger, paymentGateway } = context;
  assertGuide(user);
  if (!paymentGateway) {
    throw new ApiError('payouts_unavailable', 'PAYMENT_GATEWAY_MODULE is not configured');
  }

  const returnUrl = getPayoutReturnUrl(config);
  try {
    const accountId = await ensurePayoutAccount(context, user);
    const link = await paymentGateway.createOnboardingLink({ accountId, returnUrl });
    return { url: link.url, presentation_mode: link.presentationMode, return_url: returnUrl };
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    logger.warn({ err: error }, 'payout onboarding failed');
    throw new ApiError('payout_onboarding_failed', `the gateway call was ${error.kind}`);
  }
}

/** Asks the gateway whether a started onboarding is complete, and returns the updated profile. */
export async function refreshPayoutStatus({ database, logger, paymentGateway }, profile) {
  if (profile.payouts_enabled || !profile.payout_account_id || !paymentGateway) return profile;

  try {
    const account = await paymentGateway.getPayoutAccount({ accountId: profile.payout_account_id });
    if (!account.payoutsEnabled) return profile;
  } catch (error) {
    // The profile stays readable while the gateway is down; the next read asks again.
    logger.warn({ err: error }, 'payout account lookup failed');
    return profile;
  }
  await updateGuideProfile(database, profile.user_id, { payouts_enabled: true });
  return { ...profile, payouts_enabled: true };
}
