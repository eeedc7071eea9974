import { PaymentGatewayError } from '../../adapters/paymentGateway.js';
import { withTransaction } from '../../database/transactions.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { getTimeZoneCountry } from '../../domain/catalog/timeZones.js';
import { ApiError } from '../../domain/errors.js';
import { getPayoutReturnUrl } from '../../domain/urls.js';
import {
  findOwnGuideProfile,
  setPayoutAccountIfAbsent,
} from '../../queries/catalog/guideProfiles.js';
import { enablePayouts, listGuidesAwaitingPayouts } from '../../queries/payments/payouts.js';
import { queueNotification } from '../notifications/notifications.js';
import { processConcurrently } from '../operations/concurrency.js';

async function ensurePayoutAccount({ database, paymentGateway }, user) {
  const profile = await findOwnGuideProfile(database, user.id);
  if (profile.payout_account_id) return profile.payout_account_id;

  const { accountId } = await paymentGateway.createPayoutAccount({
    idempotencyKey: user.id,
    email: user.email,
    country: getTimeZoneCountry(profile.time_zone),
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

async function isAccountApproved({ logger, paymentGateway }, profile) {
  if (profile.payouts_enabled || !profile.payout_account_id || !paymentGateway) return false;
  try {
    const account = await paymentGateway.getPayoutAccount({ accountId: profile.payout_account_id });
    return account.payoutsEnabled;
  } catch (error) {
    // The profile stays readable while the gateway is down; the next read asks again.
    logger.warn({ err: error }, 'payout account lookup failed');
    return false;
  }
}

/** Asks the gateway whether a started onboarding is complete, and returns the updated profile. */
export async function refreshPayoutStatus(context, profile) {
  if (!(await isAccountApproved(context, profile))) return profile;
  await enablePayouts(context.database, profile);
  return { ...profile, payouts_enabled: true };
}

/** Finds the accounts that were approved while their guides were away, and tells those guides. */
export async function refreshPendingPayouts(context) {
  const profiles = await listGuidesAwaitingPayouts(context.database);
  await processConcurrently(context, profiles, async (profile) => {
    if (!(await isAccountApproved(context, profile))) return;
    await withTransaction(context.database, async (transaction) => {
      if (!(await enablePayouts(transaction, profile))) return;
      const event = { type: 'payouts_enabled', recipient: 'guide', guideId: profile.user_id };
      await queueNotification(context, transaction, event);
    });
  });
}
