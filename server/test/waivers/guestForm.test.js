import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cancelAsGuide, rescheduleBooking, SUNDAY_AT_NINE } from '../support/bookingActions.js';
import { readBooking } from '../support/bookingFactories.js';
import { createBrowser, readText } from '../support/browser.js';
import { createPackage, createSlot } from '../support/factories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';
import { useTestServer } from '../support/server.js';
import {
  createOffer,
  createWaiverBooking,
  editPackage,
  EXPERIENCE,
  openGuestForm,
  readAsGuide,
  signWaiver,
  WAIVER_TEXT,
  WEIGHT,
} from './support.js';

const server = useTestServer();

const openPage = ({ booking }) => createBrowser(server).get(booking.guest_form.url);

async function listGuestNames(fixture) {
  return (await readAsGuide(fixture)).guests.map((guest) => guest.guest_name);
}

async function createSignedBooking() {
  const fixture = await createWaiverBooking(server);
  await signWaiver(server, fixture, 'Ana Diaz');
  await signWaiver(server, fixture, 'Ben Diaz');
  return fixture;
}

async function createOutsideParty(terms) {
  const offer = await createOffer(server, terms);
  return { ...offer, booking: await createOutsideBooking(offer) };
}

describe('signing', () => {
  test("shows the guide each guest's answers and signer", async () => {
    const fixture = await createWaiverBooking(server, { questions: [WEIGHT] });
    const guardianFields = { is_minor: 'on', guardian_name: 'Ana Diaz' };

    await signWaiver(server, fixture, 'Mia Diaz', { ...guardianFields, 'answers.weight': '30 kg' });

    expect(await readAsGuide(fixture)).toMatchObject({
      guest_form: { kind: 'waiver', completed_count: 1, is_complete: false },
      guests: [
        {
          guest_name: 'Mia Diaz',
          guardian_name: 'Ana Diaz',
          is_signed: true,
          answers: [{ label: 'Weight', value: '30 kg' }],
        },
      ],
    });
  });

  test.each([
    ['a name', { guest_name: ' ' }],
    ['the tick', { has_agreed: undefined }],
    ["a minor's guardian", { is_minor: 'on' }],
    ['a required answer', { 'answers.weight': '' }],
  ])('returns 400 without %s', async (description, fields) => {
    const fixture = await createWaiverBooking(server, { questions: [WEIGHT] });

    const page = await signWaiver(server, fixture, 'Ana Diaz', {
      'answers.weight': '60',
      ...fields,
    });

    expect(page.status).toBe(400);
    expect(await listGuestNames(fixture)).toEqual([]);
  });

  test('returns 409 with the new text when the waiver changed while it was open', async () => {
    const fixture = await createWaiverBooking(server);
    const submitForm = await openGuestForm(server, fixture);
    await editPackage(fixture, { waiver_text: 'I will not feed the bears.' });

    const page = await submitForm({ guest_name: 'Ana Diaz' });

    expect(page.status).toBe(409);
    expect(readText(page)).toContain('I will not feed the bears.');
  });

  test('counts a guest who signs twice once', async () => {
    const fixture = await createWaiverBooking(server);
    await signWaiver(server, fixture, 'ana  diaz');

    await signWaiver(server, fixture, 'Ana Diaz');

    expect(await listGuestNames(fixture)).toEqual(['Ana Diaz']);
  });

  test('takes 2 of 5 simultaneous signatures for a party of 2', async () => {
    const submitForm = await openGuestForm(server, await createWaiverBooking(server));

    const pages = await Promise.all([...'ABCDE'].map((name) => submitForm({ guest_name: name })));

    expect(pages.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
  });

  test('returns 429 past 24 attempts an hour for a party of 2', async () => {
    const submitForm = await openGuestForm(server, await createWaiverBooking(server));
    for (let count = 0; count < 24; count += 1) await submitForm({ guest_name: '' });

    expect((await submitForm({ guest_name: 'Ana Diaz' })).status).toBe(429);
  });

  test('returns 409 once the booking is cancelled', async () => {
    const fixture = await createWaiverBooking(server);
    const submitForm = await openGuestForm(server, fixture);
    await cancelAsGuide(fixture);

    expect((await submitForm({ guest_name: 'Ana Diaz' })).status).toBe(409);
  });

  test('asks again of a guest who answered before there was a waiver', async () => {
    const fixture = await createOutsideParty({ questions: [WEIGHT] });
    await signWaiver(server, fixture, 'Ana Diaz', { 'answers.weight': '60' });

    await editPackage(fixture, { waiver_text: WAIVER_TEXT });

    expect((await readAsGuide(fixture)).guest_form.completed_count).toBe(0);
  });

  test("takes an outside booking's answers, which had no checkout", async () => {
    const fixture = await createOutsideParty({ questions: [EXPERIENCE] });
    const submitForm = await openGuestForm(server, fixture);

    await submitForm({ 'answers.experience': 'Beginner' });

    expect(await readAsGuide(fixture)).toMatchObject({
      answers: [{ value: 'Beginner' }],
      guest_form: null,
    });
  });
});

test('leads a signed-in client back to My trips once the form is sent', async () => {
  const { booking, client } = await createSignedBooking();

  const page = await createBrowser(server, client).get(booking.guest_form.url);

  expect(page.text).toContain('<a href="/trips">My trips</a>');
});

describe('privacy', () => {
  test('the page shows the trip and nothing about the client or another guest', async () => {
    const fixture = await createWaiverBooking(server, { questions: [WEIGHT] });
    await signWaiver(server, fixture, 'Ana Diaz', { 'answers.weight': 'sixty kilos' });
    const { booking, client } = fixture;

    const { text } = await openPage(fixture);

    const privateValues = ['Ana', 'sixty', 'Jo Park', client.email, booking.reference, booking.id];
    expect(text).toContain('Emerald Lake by kayak');
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  test('the client sees the count but not what the guests sent', async () => {
    const booking = await readBooking(await createSignedBooking());

    expect(booking).toMatchObject({ guest_form: { completed_count: 2 }, guests: [] });
  });

  test("the guide's text stays text", async () => {
    const fixture = await createWaiverBooking(server, { waiver_text: '<b>Bears</b>' });

    expect((await openPage(fixture)).text).toContain('&lt;b&gt;Bears');
  });

  test('returns 404 for an unknown link', async () => {
    expect((await createBrowser(server).get(`/guests/${randomUUID()}`)).status).toBe(404);
  });
});

describe('changing the booking', () => {
  function changePartySize({ guide, booking }, partySize) {
    const body = { party_size: partySize, expected_amount_cents: 5000 * partySize };
    return guide.api.patch(`/bookings/${booking.id}`, body).expect(200);
  }

  test('a new time keeps the signatures and the link', async () => {
    const fixture = await createSignedBooking();

    await rescheduleBooking(server, fixture, SUNDAY_AT_NINE);

    expect((await readAsGuide(fixture)).guest_form).toMatchObject({
      url: fixture.booking.guest_form.url,
      completed_count: 2,
    });
  });

  test.each([
    [3, { completed_count: 2, is_complete: false }],
    [1, { completed_count: 1, is_complete: true, needs_name_check: false }],
  ])('a signed party of 2 that becomes %i has %o', async (partySize, expectedStatus) => {
    const { body } = await changePartySize(await createSignedBooking(), partySize);

    expect(body.guest_form).toMatchObject(expectedStatus);
  });

  async function createShrunkParty() {
    const fixture = await createWaiverBooking(server);
    await signWaiver(server, fixture, 'Ana Diaz');
    await changePartySize(fixture, 1);
    return fixture;
  }

  test('a half-signed party that becomes smaller needs its names checked', async () => {
    const fixture = await createShrunkParty();

    expect((await readAsGuide(fixture)).guest_form.needs_name_check).toBe(true);
  });

  test('the client of a party whose names need checking does not see it as complete', async () => {
    const fixture = await createShrunkParty();

    const { guest_form: status } = await readBooking(fixture);

    expect(status).toMatchObject({ is_complete: false, needs_name_check: true });
  });

  test("the guide's confirmation of the names completes the party", async () => {
    const fixture = await createShrunkParty();

    await fixture.guide.api.post(`/bookings/${fixture.booking.id}/confirm-guests`).expect(200);

    const { guest_form: status } = await readBooking(fixture);
    expect(status).toMatchObject({ is_complete: true, needs_name_check: false });
  });

  test('the guest who stays can sign before the names are checked', async () => {
    const fixture = await createShrunkParty();

    await signWaiver(server, fixture, 'Ben Diaz');

    const { guest_form: status } = await readAsGuide(fixture);
    expect(status).toMatchObject({ is_complete: true, needs_name_check: false });
  });

  test('a smaller party needs no check once the guest who left is replaced', async () => {
    const fixture = await createShrunkParty();
    const { id, guests } = await readAsGuide(fixture);
    await fixture.guide.api.delete(`/bookings/${id}/guests/${guests[0].id}`).expect(200);

    await signWaiver(server, fixture, 'Ben Diaz');

    expect((await readAsGuide(fixture)).guest_form).toMatchObject({
      is_complete: true,
      needs_name_check: false,
    });
  });

  test('a party that becomes smaller before anyone signs needs no check', async () => {
    const fixture = await createWaiverBooking(server);
    await changePartySize(fixture, 1);

    await signWaiver(server, fixture, 'Ana Diaz');

    expect((await readAsGuide(fixture)).guest_form.needs_name_check).toBe(false);
  });

  test('removing a guest lets another sign instead', async () => {
    const fixture = await createSignedBooking();
    const { id, guests } = await readAsGuide(fixture);
    await fixture.guide.api.delete(`/bookings/${id}/guests/${guests[1].id}`).expect(200);

    await signWaiver(server, fixture, 'Cleo Diaz');

    expect(await listGuestNames(fixture)).toEqual(['Ana Diaz', 'Cleo Diaz']);
  });

  test("another package needs that package's waiver signed", async () => {
    const fixture = await createOutsideParty({ waiver_text: WAIVER_TEXT });
    await signWaiver(server, fixture, 'Ana Diaz');
    const otherPackage = await createPackage(server, fixture.guide, { waiver_text: 'I can ski.' });
    const slot = await createSlot(server, otherPackage, { starts_at: SUNDAY_AT_NINE });

    const { body } = await fixture.guide.api
      .patch(`/outside-bookings/${fixture.booking.id}`, { slot_id: slot.id })
      .expect(200);

    expect(body.guest_form.completed_count).toBe(0);
  });
});
