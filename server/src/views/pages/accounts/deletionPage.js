import { formatCount } from '../formats.js';

/** An `iconRow` for each count of the `DeletionBlockers` schema. */
const BLOCKER_ROWS = {
  client_booking_count: (count) => ({
    icon: 'calendar-days',
    heading: formatCount(count, 'upcoming trip'),
    text: 'Cancel in My trips, or come back after the trip.',
    url: '/trips',
  }),
  guide_booking_count: (count) => ({
    icon: 'users',
    heading: `${formatCount(count, 'booking')} from your guests`,
    text: 'Cancel or decline in the app, or come back after the trips.',
  }),
  checkout_count: (count) => ({
    icon: 'credit-card',
    heading: `${formatCount(count, 'payment')} in progress`,
    text: 'An unfinished checkout closes by itself within 30 minutes.',
  }),
  refund_count: (count) => ({
    icon: 'undo-2',
    heading: formatCount(count, 'unfinished refund'),
    text: 'Wait for it to go through. If it failed, the guide can send it again.',
  }),
};

const REMOVED_ROWS = [
  { icon: 'user-round', heading: 'Your details', text: 'Name, email, phone number and password' },
  {
    icon: 'messages-square',
    heading: 'What you wrote',
    text: 'Reviews, notes and notices, and your conversations, for both sides',
  },
];

const BUSINESS_ROW = {
  icon: 'compass',
  heading: 'Your guide business',
  text: 'Profile, link, trips, photos and guests’ details. Export your sales and signed waivers in the app first if you need them.',
};

const KEPT_ROWS = [
  {
    icon: 'signature',
    heading: 'Waivers you signed',
    text: 'Your guide keeps the names, the time and the text, but not your answers',
  },
  {
    icon: 'receipt',
    heading: 'Payment records',
    text: 'Trip titles, amounts and dates, without your name',
  },
];

export function buildDeletionPage(account, blockers) {
  const blockerRows = Object.entries(blockers)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => BLOCKER_ROWS[name](count));
  const removedRows = account.has_guide_profile ? [...REMOVED_ROWS, BUSINESS_ROW] : REMOVED_ROWS;
  return {
    title: 'Delete your account',
    isBlocked: blockerRows.length > 0,
    sections: [
      { heading: 'Settle these first', rows: blockerRows },
      { heading: 'What we delete', rows: removedRows },
      { heading: 'What we keep', rows: KEPT_ROWS },
    ].filter(({ rows }) => rows.length > 0),
  };
}
