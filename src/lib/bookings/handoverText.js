import { i18n } from '../../locales/i18n';
import { getGuideName } from './bookingText';

/** The interpolation values of the texts about `handover`, with its role as the context. */
export function getHandoverValues(handover) {
  return {
    sender: getGuideName(handover.sender),
    receiver: getGuideName(handover.receiver),
    client: handover.client_name,
    context: handover.role,
  };
}

/** Returns the `title` and the `message` that tell the viewer where the handover stands. */
export function describeHandover(handover) {
  const { role, state } = handover;
  const translate = (key) => i18n.t(`handover:${key}`, getHandoverValues(handover));
  if (state !== 'ended') {
    const key = `status.${role}.${state}`;
    return { title: translate(`${key}.title`), message: translate(`${key}.message`) };
  }
  const isStanding = handover.is_booking_confirmed && role !== 'receiver';
  const sentences = [`ended.${handover.end_reason}`, isStanding && 'ended.stands'];
  return {
    title: translate('ended.title'),
    message: sentences.filter(Boolean).map(translate).join(' '),
  };
}

/** What completing the handover does to the original booking and its payments. */
export function describeRefund(handover) {
  const { card_cents: cardCents, cash_cents: cashCents, currency } = handover.refund;
  const values = { ...getHandoverValues(handover), cardCents, cashCents, currency };
  return ['cancelled', cardCents > 0 && 'card', cashCents > 0 && 'cash']
    .filter(Boolean)
    .map((key) => i18n.t(`handover:refund.${key}`, values))
    .join(' ');
}

/** Whether the result of useHandoverOptions has anything for the guide to do or to follow. */
export function hasHandoverOptions(options) {
  if (!options) return false;
  const canOffer = options.receivers.length > 0 && options.bookings.length > 0;
  return canOffer || options.handovers.length > 0;
}
