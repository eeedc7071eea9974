import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import {
  createWaiverBooking,
  editPackage,
  readAsGuide,
  signWaiver,
  WAIVER_TEXT,
  WEIGHT,
} from './support.js';

const server = useTestServer();

async function exportWaivers(guide) {
  const { text } = await guide.api.get('/me/waivers.csv').expect(200);
  return parse(text, { bom: true, columns: true });
}

async function createSignature(guestName = 'Ana Diaz', fields) {
  const fixture = await createWaiverBooking(server, { questions: [WEIGHT] });
  await signWaiver(server, fixture, guestName, { 'answers.weight': '60 kg', ...fields });
  return fixture;
}

describe('the export', () => {
  test('has the text that was signed, whatever the guide edits later', async () => {
    const fixture = await createSignature('Mia Diaz', {
      is_minor: 'on',
      guardian_name: 'Ana Diaz',
    });

    await editPackage(fixture, { waiver_text: '', title: 'Renamed' });

    expect(await exportWaivers(fixture.guide)).toMatchObject([
      {
        Trip: 'Emerald Lake by kayak',
        'Trip date': '2027-02-06',
        Guest: 'Mia Diaz',
        'Signed by': 'Ana Diaz',
        'Signed as': 'Parent or guardian',
        'Signed at (UTC)': '2027-02-01T12:00:00.000Z',
        Answers: 'Weight: 60 kg',
        'Text signed': WAIVER_TEXT,
      },
    ]);
  });

  test('has one row for a form that was sent twice', async () => {
    const fixture = await createSignature();

    await signWaiver(server, fixture, 'Ana Diaz', { 'answers.weight': '60 kg' });

    expect(await exportWaivers(fixture.guide)).toHaveLength(1);
  });

  test('keeps the signature of a removed guest', async () => {
    const fixture = await createSignature();
    const { id, guests } = await readAsGuide(fixture);

    await fixture.guide.api.delete(`/bookings/${id}/guests/${guests[0].id}`).expect(200);

    expect(await exportWaivers(fixture.guide)).toMatchObject([{ Guest: 'Ana Diaz' }]);
  });

  test('writes a name that is a formula as text', async () => {
    const { guide } = await createSignature('=1+1');

    expect(await exportWaivers(guide)).toMatchObject([{ Guest: "'=1+1" }]);
  });

  test("has none of another guide's", async () => {
    await createSignature();

    expect(await exportWaivers(await createGuide(server))).toEqual([]);
  });
});

describe('deleting an account after the trip', () => {
  async function deleteAccount(user) {
    server.clock.advance(10 * DAY_MS);
    await server.runDueJobs();
    await user.api.delete('/me').expect(204);
  }

  test("the client's leaves the signature without the answers", async () => {
    const { guide, client } = await createSignature();

    await deleteAccount(client);

    expect(await exportWaivers(guide)).toMatchObject([
      { Guest: 'Ana Diaz', Answers: '', 'Text signed': WAIVER_TEXT },
    ]);
  });

  test("the guide's deletes the signatures", async () => {
    await deleteAccount((await createSignature()).guide);

    expect(await server.queryRows('SELECT FROM guest_forms')).toEqual([]);
  });
});
