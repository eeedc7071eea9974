import { postBooking, postCheckout, readBooking, submitCard } from '../support/bookingFactories.js';
import { createBrowser, readHiddenFields } from '../support/browser.js';
import { createBookableSlot, createClient } from '../support/factories.js';

export const WAIVER_TEXT = 'I can swim, and I will wear a life jacket.';
export const EXPERIENCE = {
  id: 'experience',
  label: 'Have you paddled before?',
  kind: 'choice',
  choices: ['Beginner', 'Experienced'],
  is_required: true,
};
export const WEIGHT = { id: 'weight', label: 'Weight', scope: 'guest', is_required: true };

export function editPackage({ guide, tripPackage }, changes) {
  return guide.api.patch(`/packages/${tripPackage.id}`, changes);
}

/** A guide, a client and a slot whose package has `terms`: `questions`, `waiver_text` or both. */
export async function createOffer(server, terms) {
  const fixture = { ...(await createBookableSlot(server)), client: await createClient(server) };
  await editPackage(fixture, terms).expect(200);
  return fixture;
}

/** Adds a confirmed `booking` for 2. `input` replaces fields of POST /checkouts. */
export async function bookOffer(server, fixture, input) {
  const { body: checkout } = await postCheckout(server, fixture, input);
  await submitCard(server, checkout, 'success');
  const { body: booking } = await postBooking({ ...fixture, checkout }).expect(201);
  return { ...fixture, booking };
}

export async function createWaiverBooking(server, terms) {
  return bookOffer(server, await createOffer(server, { waiver_text: WAIVER_TEXT, ...terms }));
}

/** Opens the guest form as a visitor, and returns a function that signs it. */
export async function openGuestForm(server, { booking }) {
  const browser = createBrowser(server);
  const { url } = booking.guest_form;
  const hiddenFields = readHiddenFields(await browser.get(url));
  return (fields) => browser.submit(url, { ...hiddenFields, has_agreed: 'on', ...fields });
}

export async function signWaiver(server, fixture, guestName, fields) {
  const submitForm = await openGuestForm(server, fixture);
  return submitForm({ guest_name: guestName, ...fields });
}

export function readAsGuide({ guide, booking }) {
  return readBooking({ client: guide, booking });
}
