import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import {
  findUserByEmail,
  insertUserIfAbsent,
  updateUser,
} from '../../src/queries/accounts/users.js';
import { findOwnGuideProfile } from '../../src/queries/catalog/guideProfiles.js';
import { getOwnGuideProfile, saveGuideProfile } from '../../src/services/catalog/guideProfiles.js';
import { createPackage } from '../../src/services/catalog/packages.js';
import { addPackagePhoto } from '../../src/services/catalog/photos.js';
import { startPayoutOnboarding } from '../../src/services/payments/payouts.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL, LOGIN_PASSWORD } from './logins.js';
import { renderSeedPhoto } from './photos.js';

const REGION_NAMES = ['montana', 'hawaii', 'portugal'];
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** Each client's email is their first name at trailhand.test. */
const CLIENT_NAMES = [
  'Jo Park',
  'Priya Raman',
  'Marcus Bell',
  'Elena Rossi',
  'Daniel Cho',
  'Hannah Weiss',
  'Luis Ortega',
  'Grace Adeyemi',
  'Owen Gallagher',
  'Yuki Tanaka',
  'Claire Dubois',
  'Ben Sorensen',
];

async function createUser({ database, clock }, email, values) {
  await insertUserIfAbsent(database, email, clock.now());
  const { id } = await findUserByEmail(database, email);
  return updateUser(database, id, { roles: ['client'], ...values });
}

async function seedClients(context) {
  for (const [index, name] of CLIENT_NAMES.entries()) {
    const email = `${name.split(' ')[0].toLowerCase()}@trailhand.test`;
    await createUser(context, email, { display_name: name, phone: `+120655501${10 + index}` });
  }
}

async function seedGuide(context, { email, profile }) {
  await saveGuideProfile(context, await createUser(context, email), profile);
  const guide = await findUserByEmail(context.database, email);

  await startPayoutOnboarding(context, guide);
  const { payout_account_id: accountId } = await findOwnGuideProfile(context.database, guide.id);
  await context.paymentGateway.completeOnboarding(accountId);
  // Reading the profile stores the gateway's payouts_enabled.
  await getOwnGuideProfile(context, guide);
  return guide;
}

function buildPackageInput({ terms, schedule, meeting_point, ...text }, currency) {
  const { weekdays = EVERY_WEEKDAY, times, season } = schedule;
  const [meetingPointName, lat, lng] = meeting_point;
  return {
    ...text,
    booking_mode: 'instant',
    ...terms,
    currency,
    meeting_point_name: meetingPointName,
    lat,
    lng,
    schedule_rules: weekdays.flatMap((weekday) =>
      times.map((time) => ({ weekday, start_time: time, ...season })),
    ),
  };
}

/** Gives each package of a category a different cover, and the test guide's a gallery. */
async function seedPhotos(context, listings) {
  const uploads = listings.map(async (listing) => {
    const { guide, id, category } = listing;
    const coverIndex = listings.filter((other) => other.category === category).indexOf(listing);
    const photoCount = guide.email === GUIDE_LOGIN_EMAIL ? 3 : 1;
    for (let index = 0; index < photoCount; index += 1) {
      const bytes = await renderSeedPhoto(category, coverIndex + index);
      await addPackagePhoto(context, guide, id, bytes);
    }
  });
  await Promise.all(uploads);
}

async function setLoginPasswords({ database, passwordHasher }) {
  const passwordHash = await passwordHasher.hashPassword(LOGIN_PASSWORD);
  for (const email of [GUIDE_LOGIN_EMAIL, CLIENT_LOGIN_EMAIL]) {
    const user = await findUserByEmail(database, email);
    await updateUser(database, user.id, { password_hash: passwordHash });
  }
}

async function readRegion(name) {
  return parse(await readFile(new URL(`regions/${name}.yaml`, import.meta.url), 'utf8'));
}

export async function seedCatalog(context) {
  await seedClients(context);

  const listings = [];
  for (const region of await Promise.all(REGION_NAMES.map(readRegion))) {
    for (const guideData of region.guides) {
      const guide = await seedGuide(context, guideData);
      for (const packageData of guideData.packages) {
        const input = buildPackageInput(packageData, region.currency);
        listings.push({ ...(await createPackage(context, guide, input)), guide });
      }
    }
  }
  await Promise.all([seedPhotos(context, listings), setLoginPasswords(context)]);
}
