import { describe, expect, test } from 'vitest';
import { postCheckout } from '../support/bookingFactories.js';
import { readText } from '../support/browser.js';
import { useTestServer } from '../support/server.js';
import { openCheckout } from '../web/support.js';
import { bookOffer, createOffer, editPackage, EXPERIENCE, readAsGuide, WEIGHT } from './support.js';

const server = useTestServer();

const BEGINNER = [{ question_id: 'experience', value: 'Beginner' }];
const STORED_ANSWERS = [{ ...BEGINNER[0], label: 'Have you paddled before?' }];

const createQuestionOffer = () => createOffer(server, { questions: [EXPERIENCE, WEIGHT] });

describe('a package', () => {
  test('gives a question an id and its defaults', async () => {
    const offer = await createOffer(server, {});

    const { body } = await editPackage(offer, { questions: [{ label: 'Any allergies?' }] });

    expect(body.questions).toEqual([
      {
        id: expect.any(String),
        label: 'Any allergies?',
        kind: 'text',
        choices: [],
        is_required: false,
        scope: 'booking',
      },
    ]);
  });

  test.each([
    ['questions', 'too_many', { questions: Array(11).fill({ label: 'Why?' }) }],
    ['questions', 'too_few', { questions: [{ ...EXPERIENCE, choices: ['Yes', 'Yes'] }] }],
    ['waiver_text', 'too_long', { waiver_text: 'a'.repeat(20001) }],
  ])('returns 400 with %s %s', async (field, expectedCode, changes) => {
    const { body } = await editPackage(await createOffer(server, {}), changes).expect(400);

    expect(body.error.fields[field].code).toBe(expectedCode);
  });
});

describe('checkout', () => {
  test("asks the booking's questions and not the guests'", async () => {
    const { slot } = await createQuestionOffer();

    const { body } = await server.api.get(`/slots/${slot.id}/quote`);

    expect(body.questions.map(({ id }) => id)).toEqual(['experience']);
  });

  test.each([
    ['required', []],
    ['invalid', [{ question_id: 'experience', value: 'Olympian' }]],
  ])('returns 400 for an answer that is %s', async (expectedCode, answers) => {
    const { status, body } = await postCheckout(server, await createQuestionOffer(), { answers });

    expect(status).toBe(400);
    expect(body.error.fields['answers.experience'].code).toBe(expectedCode);
  });

  test('shows the guide the answer under the label that was asked', async () => {
    const fixture = await bookOffer(server, await createQuestionOffer(), { answers: BEGINNER });

    await editPackage(fixture, { questions: [{ ...EXPERIENCE, label: 'Can you swim?' }] });

    expect((await readAsGuide(fixture)).answers).toEqual(STORED_ANSWERS);
  });

  test('leaves the questions to the guest form for an app that sends no answers', async () => {
    const offer = await createOffer(server, { questions: [EXPERIENCE] });

    const { booking } = await bookOffer(server, offer);

    expect(booking.guest_form).toMatchObject({ kind: 'booking_questions', is_complete: false });
  });

  test('needs no guest form once every question is answered', async () => {
    const offer = await createOffer(server, { questions: [EXPERIENCE] });

    const { booking } = await bookOffer(server, offer, { answers: BEGINNER });

    expect(booking.guest_form).toBeNull();
  });
});

describe("the site's checkout", () => {
  const openFreeCheckout = () =>
    openCheckout(server, {
      price_cents: 0,
      questions: JSON.stringify([{ ...EXPERIENCE, scope: 'booking' }]),
    });

  test('stores the answer', async () => {
    const checkout = await openFreeCheckout();
    await checkout.submit({ 'answers.experience': 'Beginner' });

    await checkout.submitCode();

    expect(await server.queryRows('SELECT answers FROM bookings')).toEqual([
      { answers: STORED_ANSWERS },
    ]);
  });

  test('marks a missing answer before it sends a code', async () => {
    const { submit } = await openFreeCheckout();

    const page = await submit({ 'answers.experience': '' });

    expect(readText(page)).toMatch(/Have you paddled before\?.*Fill this in\./);
    expect(server.mailbox.messages).toEqual([]);
  });
});
