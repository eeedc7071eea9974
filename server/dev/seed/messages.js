import { queryRow, queryRows } from '../../src/database/rows.js';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/time.js';
import { findUserByEmail } from '../../src/queries/accounts/users.js';
import { addConversationBooking } from '../../src/services/messages/bookings.js';
import { readConversation } from '../../src/services/messages/conversations.js';
import { sendMessage, startConversation } from '../../src/services/messages/messages.js';
import { recordPayment } from '../../src/services/payments/guidePayments.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL } from './logins.js';

const GUIDE_SLUG = 'nora-lind';

/** A step is the client's `question`, the guide's `answer`, or a `booking` that the guide adds. */
const LOGIN_CLIENT_STEPS = [
  { minutesAgo: 1620, question: 'Hi Nora! Is there somewhere to leave a dry bag while we paddle?' },
  { minutesAgo: 1580, answer: 'Yes, it can stay locked in my van. Bring a warm layer for after.' },
];

const OTHER_CLIENT_STEPS = [
  [
    {
      minutesAgo: 95,
      question: 'Hi Nora, we are three, and our youngest is 6. Would next month work for her?',
    },
    { minutesAgo: 88, answer: 'Of course. I have a tandem for her. Here is your booking.' },
    { minutesAgo: 87, booking: { partySize: 3, paidCents: 7800 } },
    { minutesAgo: 80, question: 'Paid, thank you. See you there!' },
  ],
  [
    { minutesAgo: 14, question: 'Do you ever run this at sunrise?' },
    { minutesAgo: 12, question: 'It would be for my dad’s 70th. He is a steady paddler.' },
  ],
];

function findLaterSlot({ database, clock }, guide) {
  return queryRow(
    database,
    `SELECT slots.* FROM slots JOIN packages ON packages.id = package_id
     WHERE slots.guide_id = $1 AND pricing_unit = 'person' AND booking_mode = 'instant'
       AND seats_open >= 3 AND starts_at > $2::timestamptz + interval '35 days'
     ORDER BY starts_at, title LIMIT 1`,
    [guide.id, clock.now()],
  );
}

async function addBooking(context, { guide, conversationId, slot }, { partySize, paidCents }) {
  const input = { slot_id: slot.id, party_size: partySize };
  const booking = await addConversationBooking(context, { user: guide, conversationId, input });
  const payment = { amount_cents: paidCents, method: 'transfer' };
  await recordPayment(context, { user: guide, bookingId: booking.id, input: payment });
}

async function playConversation(context, { guide, client, slot, now }, steps) {
  let conversationId;
  for (const { minutesAgo, question, answer, booking } of steps) {
    context.clock.set(addMilliseconds(now, -minutesAgo * MINUTE_MS));
    if (question) {
      const input = { guide_slug: GUIDE_SLUG, package_id: slot.package_id, text: question };
      conversationId = (await startConversation(context, { user: client, input })).id;
    } else if (answer) {
      await readConversation(context, guide, conversationId, { limit: steps.length });
      await sendMessage(context, { user: guide, conversationId, input: { text: answer } });
    } else {
      await addBooking(context, { guide, conversationId, slot }, booking);
    }
  }
  await readConversation(context, client, conversationId, { limit: steps.length });
}

export async function seedMessages(context) {
  const { database, clock } = context;
  const guide = await findUserByEmail(database, GUIDE_LOGIN_EMAIL);
  const scene = { guide, slot: await findLaterSlot(context, guide), now: clock.now() };
  const otherClients = await queryRows(
    database,
    "SELECT * FROM users WHERE roles = '{client}' AND email <> $1 ORDER BY email",
    [CLIENT_LOGIN_EMAIL],
  );

  const client = await findUserByEmail(database, CLIENT_LOGIN_EMAIL);
  await playConversation(context, { ...scene, client }, LOGIN_CLIENT_STEPS);
  for (const [index, steps] of OTHER_CLIENT_STEPS.entries()) {
    await playConversation(context, { ...scene, client: otherClients[index] }, steps);
  }
  // The history sends no email.
  await database.query('UPDATE messages SET emailed_at = created_at');
  clock.set(Date.now());
}
