import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/api/errors';
import Banner from '../ui/Banner';
import BottomBar from '../ui/layout/BottomBar';
import Button from '../ui/Button';

const ERROR_TONES = { payment_incomplete: 'info', price_changed: 'warning' };

/** Returns the props of the Banner that says why the quote cannot be booked. */
function getUnavailableNotice({ slot }, t) {
  if (slot.unavailable_reason === 'payouts_disabled') {
    return { tone: 'warning', message: t('errors.payouts_disabled') };
  }
  return {
    tone: 'error',
    title: t('checkout.errorTitles.slot_unavailable'),
    message:
      slot.seats_available > 0
        ? t('checkout.tooFewSeats', { count: slot.seats_available })
        : t('errors.slot_unavailable'),
  };
}

function getErrorNotice(error, t) {
  // A field's error shows beside the field.
  if (!error || error.fields.client_phone || error.fields.party_size) return null;
  return {
    tone: ERROR_TONES[error.code] ?? 'error',
    title: t(`checkout.errorTitles.${error.code}`, { defaultValue: '' }),
    message: getErrorMessage(error),
  };
}

function getSubmitKey({ quote, error, isSignedIn }) {
  if (!isSignedIn) return 'signIn';
  return error?.code === 'card_declined' ? 'anotherCard' : quote.booking_mode;
}

/**
 * The pay button, below the reason that the last attempt failed or that none is possible.
 * `amountCents` is undefined when the party does not fit, and `error` is an ApiError or null.
 */
export default function CheckoutBar({
  quote,
  amountCents,
  error,
  isSignedIn,
  isSubmitting,
  onSubmit,
  onChangeTime,
}) {
  const { t } = useTranslation('booking');

  if (amountCents === undefined) {
    return (
      <BottomBar>
        <Banner {...getUnavailableNotice(quote, t)} />
        {quote.slot.unavailable_reason === 'payouts_disabled' ? null : (
          <Button requiresNetwork label={t('checkout.pickAnotherTime')} onPress={onChangeTime} />
        )}
      </BottomBar>
    );
  }

  const notice = getErrorNotice(error, t);
  const label = t(`checkout.submit.${getSubmitKey({ quote, error, isSignedIn })}`, {
    amountCents,
    currency: quote.currency,
    context: amountCents === 0 ? 'free' : undefined,
  });
  return (
    <BottomBar>
      {notice ? <Banner {...notice} /> : null}
      <Button
        requiresNetwork
        variant="accent"
        icon={isSignedIn && amountCents > 0 ? Lock : undefined}
        label={label}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </BottomBar>
  );
}
