import { i18n } from '../../locales/i18n';
import { formatZonedTime, formatZonedTimeRange, getFirstName } from './bookingText';

/** The interpolation values of the texts under `checkout`. `amountCents` is what the card pays now. */
export function getCheckoutValues(quote) {
  const { amount_cents: totalCents, deposit_cents: depositCents } = quote.selection ?? {};
  const deadline = quote.free_cancellation_until;
  const depositContext = depositCents < totalCents ? 'deposit' : undefined;
  return {
    guide: getFirstName(quote.guide_name),
    amountCents: depositCents,
    currency: quote.currency,
    time: deadline && formatZonedTime(deadline),
    context: totalCents === 0 ? 'free' : depositContext,
  };
}

function getChangeVariant(quote, term) {
  return {
    booking_mode: quote.booking_mode,
    cancellation: quote.free_cancellation_until ? undefined : 'ended',
    deposit: quote.deposit_percent < 100 ? undefined : 'none',
    meeting_point: quote.meeting_point_name ? 'named' : undefined,
  }[term];
}

/** One line for each of `changedTerms`, with what the quote now says. */
export function describeChangedTerms(quote, changedTerms) {
  const values = {
    ...getCheckoutValues(quote),
    period: formatZonedTimeRange(quote.slot),
    percent: quote.deposit_percent,
    place: quote.meeting_point_name,
  };
  const describeTerm = (term) =>
    i18n.t(`booking:checkout.changes.${term}`, {
      ...values,
      context: getChangeVariant(quote, term),
    });
  return changedTerms.map(describeTerm).join('\n');
}
