import { formatLocalTime } from '../../formats.js';
import { formatMoney } from '../formats.js';

/** For each status of getPaymentRequestStatus. A page with an `amount` shows it large. */
const CONTENT_BY_STATUS = {
  open: ({ guide, amount }) => ({ title: `Pay ${guide}`, amount }),
  processing: () => ({
    title: 'A payment is going through',
    text: 'There’s no need to pay again. This can take a minute.',
    icon: 'clock',
  }),
  paid: ({ guide, amount }) => ({
    title: 'Paid. Thank you!',
    text: `${guide} has received this payment.`,
    icon: 'circle-check',
    amount,
  }),
  settled: () => ({
    title: 'Nothing left to pay',
    text: 'This trip has been settled another way.',
    icon: 'circle-check',
  }),
  cancelled: ({ guide }) => ({
    title: 'This trip was cancelled',
    text: `There’s nothing to pay. Ask ${guide} about anything you paid before.`,
    icon: 'calendar-x',
  }),
  unavailable: ({ guide }) => ({
    title: 'Card payments are off',
    text: `${guide} can’t take cards right now. Ask how else to pay.`,
    icon: 'credit-card',
  }),
};

/** @param {object} link The result of getPaymentLink. */
export function buildPaymentLinkPage(link, now) {
  const amount = formatMoney(link.amount_cents, link.currency);
  const time = formatLocalTime(link.starts_at, link.time_zone, now);
  return {
    ...CONTENT_BY_STATUS[link.status]({ guide: link.guide_name, amount }),
    description: `${link.package_title}, ${time}`,
    imageUrl: link.cover_url ?? undefined,
    link,
    trip: {
      title: link.package_title,
      cover_url: link.cover_url,
      category: link.category,
      lines: [time, `with ${link.guide_name}`],
    },
  };
}
