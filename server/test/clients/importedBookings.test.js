import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import {
  authorizeLinkPayment,
  createLinkPath,
  listCapturedAmounts,
  readGuideBooking,
} from '../payments/support.js';
import { findInvariantViolations } from '../reliability/invariants.js';
import { createBrowser, readText } from '../support/browser.js';
import { receiveEmail } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { signWaiver, WAIVER_TEXT } from '../waivers/support.js';
import { buildCsv, createImportingGuide, importFile, listGuideBookings } from './support.js';

const server = useTestServer();

const GUEST_EMAIL = 'walt@example.com';

/** $480 for 2, of which $240 is paid, on a package with a waiver. */
async function createImportedBooking(commitQuery) {
  const { guide } = await createImportingGuide(server, { waiver_text: WAIVER_TEXT });
  const committedImport = await importFile(guide, buildCsv({}), commitQuery);
  const [booking] = await listGuideBookings(guide);
  return { guide, booking, committedImport };
}

async function payThroughLink(path) {
  const browser = createBrowser(server);
  await browser.open(await authorizeLinkPayment(server, browser, path, 24000));
}

async function runJobsBeforeTrip({ booking }) {
  server.clock.set(booking.starts_at);
  server.clock.advance(-2 * DAY_MS);
  await server.runDueJobs();
}

function undoImport({ guide, committedImport }) {
  return guide.api.delete(`/me/imports/${committedImport.id}`).expect(200);
}

describe('an imported booking with a waiver', () => {
  test('is signed and paid without an account', async () => {
    const fixture = await createImportedBooking();
    await signWaiver(server, fixture, 'Walt Brennan');
    await signWaiver(server, fixture, 'June Brennan');

    await payThroughLink(await createLinkPath(fixture, 24000));

    expect(await readGuideBooking(fixture)).toMatchObject({
      paid_cents: 48000,
      due_cents: 0,
      guest_form: { completed_count: 2, is_complete: true },
    });
    expect(await listCapturedAmounts(server)).toEqual([[24000, 0]]);
    expect(await findInvariantViolations(server)).toEqual({});
  });

  test('offers the waiver from the email that follows its payment', async () => {
    const fixture = await createImportedBooking();
    await payThroughLink(await createLinkPath(fixture, 24000));
    const [url] = (await receiveEmail(server, GUEST_EMAIL)).text.match(/https:\S+\?key=\S+/);

    const page = await createBrowser(server).open(url);

    expect(page.text).toContain(fixture.booking.guest_form.url);
  });

  test('is reminded of the waiver when the guide opted in', async () => {
    const fixture = await createImportedBooking({ send_reminders: true });

    await runJobsBeforeTrip(fixture);

    expect((await receiveEmail(server, GUEST_EMAIL)).text).toContain(
      fixture.booking.guest_form.url,
    );
  });

  test('gets no email before or after the trip otherwise', async () => {
    const fixture = await createImportedBooking();
    await runJobsBeforeTrip(fixture);
    server.clock.advance(3 * DAY_MS);

    await server.runDueJobs();

    expect(server.mailbox.listMessages(GUEST_EMAIL)).toEqual([]);
  });
});

describe('undoing the import', () => {
  test('keeps a booking that was paid through its link', async () => {
    const fixture = await createImportedBooking();
    await payThroughLink(await createLinkPath(fixture, 24000));

    await undoImport(fixture);

    expect(await readGuideBooking(fixture)).toMatchObject({ status: 'confirmed', due_cents: 0 });
  });

  test('keeps a booking whose guest has signed', async () => {
    const fixture = await createImportedBooking();
    await signWaiver(server, fixture, 'Walt Brennan');

    await undoImport(fixture);

    expect((await readGuideBooking(fixture)).guests).toMatchObject([{ is_signed: true }]);
  });

  test('keeps a booking whose payment was requested', async () => {
    const fixture = await createImportedBooking();
    const path = await createLinkPath(fixture, 24000);

    await undoImport(fixture);

    expect(readText(await createBrowser(server).open(path))).toContain('Pay $240.00');
  });
});
