import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessage } from '../../lib/api/errors';
import { describeChangedTerms, getCheckoutValues } from '../../lib/bookings/checkoutText';
import { formatShortDate } from '../../lib/format/dates';
import { fontScaleLimits } from '../../styles/theme';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';

const FORM_FIELDS = ['client_phone', 'party_size', 'options'];
const ERROR_TONES = {
  payment_incomplete: 'info',
  price_changed: 'warning',
  terms_changed: 'warning',
};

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
  if (!error || FORM_FIELDS.some((name) => error.fields[name])) return null;
  return {
    tone: ERROR_TONES[error.code] ?? 'error',
    title: t(`checkout.errorTitles.${error.code}`, { defaultValue: '' }),
    message: getErrorMessage(error),
  };
}

function getChangeNotice(quote, error, t) {
  const changedTerms =
    quote.changed_terms.length > 0 ? quote.changed_terms : error?.details.changed_terms;
  if (!changedTerms) return null;
  const isRefused = error?.code === 'terms_changed';
  return {
    tone: 'warning',
    title: t(`checkout.changes.${isRefused ? 'refusedTitle' : 'title'}`, getCheckoutValues(quote)),
    message: describeChangedTerms(quote, changedTerms),
  };
}

function getNotice(quote, error, t) {
  if (quote.selection_error) {
    return { tone: 'warning', message: getFieldErrorMessage({ code: quote.selection_error }) };
  }
  const errorNotice = getErrorNotice(error, t);
  if (errorNotice && error.code !== 'terms_changed') return errorNotice;
  return getChangeNotice(quote, error, t) ?? errorNotice;
}

function getSubmitKey({ quote, error, isSignedIn }) {
  if (!quote.selection) return 'unpriced';
  if (!isSignedIn) return 'signIn';
  return error?.code === 'card_declined' ? 'anotherCard' : quote.booking_mode;
}

/** The button names only a deposit, and the summary with the total may be scrolled out of view. */
function DepositNote({ quote }) {
  const { t } = useTranslation('booking');
  const { amount_cents: totalCents, deposit_cents: depositCents } = quote.selection;
  if (depositCents >= totalCents) return null;

  return (
    <Text variant="secondary" align="center" maxFontSizeMultiplier={fontScaleLimits.compact}>
      {t('checkout.depositNote', {
        totalCents,
        balanceCents: totalCents - depositCents,
        currency: quote.currency,
        date: formatShortDate(quote.slot.local_date),
      })}
    </Text>
  );
}

/**
 * The pay button, below the reason that the last attempt failed or that none is possible.
 * `error` is an ApiError or null. `isRepricing` is true while `quote` is of an earlier selection.
 */
export default function CheckoutBar({
  quote,
  isRepricing,
  error,
  isSignedIn,
  isSubmitting,
  onSubmit,
  onChangeTime,
}) {
  const { t } = useTranslation('booking');

  if (quote.slot.seats_available < (quote.selection?.party_size ?? 1)) {
    return (
      <BottomBar>
        <Banner {...getUnavailableNotice(quote, t)} />
        {quote.slot.unavailable_reason === 'payouts_disabled' ? null : (
          <Button requiresNetwork label={t('checkout.pickAnotherTime')} onPress={onChangeTime} />
        )}
      </BottomBar>
    );
  }

  const notice = getNotice(quote, error, t);
  const values = getCheckoutValues(quote);
  const label = t(`checkout.submit.${getSubmitKey({ quote, error, isSignedIn })}`, values);
  return (
    <BottomBar>
      {notice ? <Banner {...notice} /> : null}
      {quote.selection ? <DepositNote quote={quote} /> : null}
      <Button
        requiresNetwork
        variant="accent"
        icon={isSignedIn && values.amountCents > 0 ? Lock : undefined}
        label={label}
        disabled={!quote.selection}
        isLoading={isSubmitting || isRepricing}
        onPress={onSubmit}
      />
    </BottomBar>
  );
}
