import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { queryRows } from '../../src/database/rows.js';
import { DAY_MS, HOUR_MS } from '../../src/domain/time.js';
import { findUser, findUserByEmail } from '../../src/queries/accounts/users.js';
import { resolveGuide } from '../../src/services/catalog/publicGuides.js';
import { setEndorsement } from '../../src/services/reviews/endorsements.js';
import { redeemReviewInvite } from '../../src/services/reviews/inviteRedemption.js';
import { inviteByPhone } from '../../src/services/reviews/reviewInvites.js';
import { replyToReview, reviewBooking } from '../../src/services/reviews/reviews.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL } from './logins.js';

const REVIEW_DELAY_MS = 5 * HOUR_MS;

/**
 * Leaves out Jo's latest booking and Nora's three latest, so that both logins have some to act on.
 */
function listBookingsToReview(database) {
  return queryRows(
    database,
    `SELECT * FROM (
       SELECT bookings.id, guide_id, client_id, ends_at, client_name, slug, clients.email,
         row_number() OVER (PARTITION BY client_id ORDER BY ends_at DESC, slug) AS client_rank,
         row_number() OVER (PARTITION BY guide_id ORDER BY ends_at DESC, client_name) AS guide_rank
       FROM bookings
       JOIN users clients ON clients.id = client_id
       JOIN guide_profiles ON guide_profiles.user_id = guide_id
       WHERE lifecycle_status = 'completed'
     ) completed_bookings
     WHERE NOT (email = $1 AND client_rank = 1)
       AND NOT (slug = 'nora-lind' AND guide_rank <= 3)
     ORDER BY slug <> 'nora-lind', slug, ends_at DESC, client_name`,
    [CLIENT_LOGIN_EMAIL],
  );
}

export async function findGuideUser(context, slug) {
  const { user_id: guideId } = await resolveGuide(context, undefined, slug);
  return findUser(context.database, guideId);
}

async function seedAppReviews(context, samples) {
  const { database, clock } = context;
  const today = clock.now().getTime();
  for (const [index, booking] of (await listBookingsToReview(database)).entries()) {
    const { reply, ...input } = samples[index % samples.length];
    clock.set(Math.min(booking.ends_at.getTime() + REVIEW_DELAY_MS, today));
    const review = await reviewBooking(context, { id: booking.client_id }, booking.id, input);
    if (reply) await replyToReview(context, { id: booking.guide_id }, review.id, { text: reply });
  }
}

async function seedOutsideReview(context) {
  const guide = await findUserByEmail(context.database, GUIDE_LOGIN_EMAIL);
  const author = await findUserByEmail(context.database, 'ben@trailhand.test');
  const [tripPackage] = await queryRows(
    context.database,
    'SELECT id FROM packages WHERE guide_id = $1 ORDER BY title',
    [guide.id],
  );
  const trip = {
    client_name: author.display_name,
    package_id: tripPackage.id,
    local_date: new Date(context.clock.now() - 40 * DAY_MS).toISOString().slice(0, 10),
    local_time: '09:00',
  };
  const { url } = await inviteByPhone(context, guide, { phone: '+14065550177', trip });
  await redeemReviewInvite(context, author, url.split('/').at(-1), {
    rating: 5,
    text: 'We have been going out with Nora for years. Glad that there is finally a place to say so.',
  });
}

export async function seedReviews(context) {
  const { reviews, endorsements } = parse(
    await readFile(new URL('reviews.yaml', import.meta.url), 'utf8'),
  );
  await seedAppReviews(context, reviews);
  context.clock.set(Date.now() - 20 * DAY_MS);
  await seedOutsideReview(context);
  context.clock.set(Date.now());

  for (const [endorserSlug, endorseeSlugs] of Object.entries(endorsements)) {
    const endorser = await findGuideUser(context, endorserSlug);
    for (const slug of endorseeSlugs) await setEndorsement(context, endorser, slug, true);
  }
}
