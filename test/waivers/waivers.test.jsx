import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createQuestionInputs, createQuestionRow } from '../../src/lib/waivers/questionForm';
import CheckoutScreen from '../../src/screens/client/CheckoutScreen';
import ClientBookingScreen from '../../src/screens/client/ClientBookingScreen';
import GuideBookingScreen from '../../src/screens/guide/bookings/GuideBookingScreen';
import { createClientBooking, createGuideBooking, createQuote, SLOT } from '../bookings/fixtures';
import { createBooking, createSlot } from '../schedule/fixtures';
import { renderSlot } from '../schedule/renderScreens';
import {
  GUIDE_USER,
  PENDING_RESPONSE,
  pressButton,
  pressButtonWithoutWaiting,
  pressByRole,
  renderScreen,
} from '../support';

const GUEST_FORM = {
  kind: 'waiver',
  url: 'https://api.example.com/guests/token',
  completed_count: 1,
  is_complete: false,
  needs_name_check: false,
};
const UNCHECKED_FORM = { ...GUEST_FORM, completed_count: 2, needs_name_check: true };

test.each([
  ['Yes\nNo, never\n', ['Yes', 'No, never']],
  ['Yes, No', ['Yes', 'No']],
])('the editor reads the choices %j as %j', (choices, expectedChoices) => {
  const row = { ...createQuestionRow(), label: 'Can you swim?', kind: 'choice', choices };

  expect(createQuestionInputs([row])[0].choices).toEqual(expectedChoices);
});

describe('Checkout with a required question', () => {
  function renderCheckout() {
    const question = {
      id: 'experience',
      label: 'Experience',
      kind: 'choice',
      choices: ['Beginner', 'Expert'],
      is_required: true,
      scope: 'booking',
    };
    return renderScreen(CheckoutScreen, {
      params: { packageId: 'package-1', slotId: SLOT.id, partySize: 2 },
      api: {
        'GET /slots/slot-1/quote': createQuote({ questions: [question] }),
        'POST /checkouts': PENDING_RESPONSE,
      },
    });
  }

  test('starts no payment without the answer', async () => {
    const { getRequests } = await renderCheckout();

    await pressButton('Pay $100.00');

    expect(await screen.findByText('Your guide needs this answer.')).toBeOnTheScreen();
    expect(getRequests('POST /checkouts')).toEqual([]);
  });

  test('sends the answer', async () => {
    const { getRequests } = await renderCheckout();
    await pressButton(/^Experience,/);
    await pressByRole('radio', 'Beginner');

    await pressButtonWithoutWaiting('Pay $100.00');

    await waitFor(() =>
      expect(getRequests('POST /checkouts')[0]?.body.answers).toEqual([
        { question_id: 'experience', value: 'Beginner' },
      ]),
    );
  });
});

test('the client passes the link on from their booking', async () => {
  const { services } = await renderScreen(ClientBookingScreen, {
    params: { bookingId: 'booking-1' },
    api: { 'GET /bookings/booking-1': createClientBooking({ guest_form: GUEST_FORM }) },
  });

  await pressButton('Share the link');

  expect(services.share.shareText.mock.calls[0][0].url).toBe(GUEST_FORM.url);
});

test('the client is asked whether anyone is missing while the names need checking', async () => {
  await renderScreen(ClientBookingScreen, {
    params: { bookingId: 'booking-1' },
    api: { 'GET /bookings/booking-1': createClientBooking({ guest_form: UNCHECKED_FORM }) },
  });

  expect(await screen.findByText('Anyone missing?')).toBeOnTheScreen();
});

test('the guide confirms the names from the booking', async () => {
  const booking = createGuideBooking({ guest_form: UNCHECKED_FORM });
  const route = 'POST /bookings/booking-1/confirm-guests';
  const { getRequests } = await renderScreen(GuideBookingScreen, {
    user: GUIDE_USER,
    params: { bookingId: 'booking-1' },
    api: { 'GET /bookings/booking-1': booking, [route]: booking },
  });

  await pressButton('These guests are coming');

  expect(getRequests(route)).toHaveLength(1);
});

describe('the guest list', () => {
  test("counts signatures and shows a party's answers", async () => {
    const answers = [{ question_id: 'swim', label: 'Can you swim?', value: 'No' }];

    await renderSlot(
      createSlot({ bookings: [createBooking({ guest_form: GUEST_FORM, answers })] }),
    );

    for (const text of ['1 / 3', '1 of 3 signed', 'Can you swim? · No']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('asks to check the names of a party that may include a guest who left', async () => {
    await renderSlot(createSlot({ bookings: [createBooking({ guest_form: UNCHECKED_FORM })] }));

    expect(await screen.findByText('Check names')).toBeOnTheScreen();
  });

  test('says in the sheet of that party where its names are confirmed', async () => {
    await renderSlot(createSlot({ bookings: [createBooking({ guest_form: UNCHECKED_FORM })] }));

    fireEvent.press(await screen.findByText('Jo Park · 3'));

    expect(await screen.findByText(/Open the booking to confirm or remove them/)).toBeOnTheScreen();
  });

  test('mentions no waiver for a package without one', async () => {
    await renderSlot(createSlot());
    await screen.findByText('Jo Park · 3');

    expect(screen.queryByText(/waiver/i)).toBeNull();
  });
});
