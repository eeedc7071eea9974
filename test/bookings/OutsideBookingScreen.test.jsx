import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import OutsideBookingScreen from '../../src/screens/guide/bookings/OutsideBookingScreen';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  NETWORK_FAILURE,
  NEW_GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { PACKAGE as KAYAK_PACKAGE, PROFILE } from '../catalog/fixtures';
import { LISTED_CLIENT } from '../clients/fixtures';
import { createSlot } from '../schedule/fixtures';
import { createGuideBooking, createItems, PRICE_LIST } from './fixtures';

const PACKAGE = {
  ...KAYAK_PACKAGE,
  id: 'package-1',
  title: 'Morning float',
  category: 'fishing',
  price_cents: 5000,
  currency: 'USD',
  pricing_unit: 'person',
  capacity: 6,
  active: true,
};
const PROFILE_WITH_PAYOUTS = { ...PROFILE, payouts_enabled: true };
const SLOT = createSlot({
  id: 'slot-1',
  package_id: 'package-1',
  local_date: '2027-06-12',
  local_time: '09:00',
  local_end_date: '2027-06-12',
  seats_left: 4,
  seats_held: 1,
  seats_available: 0,
  free_seat_count: 3,
  unavailable_reason: 'payouts_disabled',
});
const BOOKING = createGuideBooking({
  id: 'booking-1',
  package_id: 'package-1',
  slot_id: 'slot-1',
  local_date: '2027-06-12',
  local_time: '09:00',
  client_name: 'Eli Moss',
  client_phone: null,
  client_email: null,
  contact_note: '',
  party_size: 2,
  currency: 'USD',
  pricing_unit: 'person',
  unit_price_cents: 4000,
  amount_cents: 8000,
  refundable_cents: 0,
});

const SLOTS_ROUTE = 'GET /packages/package-1/entry-slots';

function listSlotChoices({ params }) {
  return createPage([{ ...SLOT, seats_available: params.booking_id ? 5 : 3, conflict: null }]);
}

function getEntryPrice({ params }) {
  const unitPriceCents = params.booking_id ? 4000 : 5000;
  return {
    ...PRICE_LIST,
    unit_price_cents: unitPriceCents,
    currency: 'USD',
    items: createItems(params.party_size),
    amount_cents: params.party_size * unitPriceCents,
  };
}

async function addGuest(expectedTotal) {
  await pressButton('Increase Party size');
  await screen.findByText(expectedTotal);
}

function renderForm({ params = { date: '2027-06-12' }, user = GUIDE_USER, api } = {}) {
  return renderScreen(OutsideBookingScreen, {
    user,
    params,
    api: {
      'GET /me/guide-profile': PROFILE,
      'GET /me/packages': createPage([PACKAGE]),
      [SLOTS_ROUTE]: listSlotChoices,
      'GET /packages/package-1/entry-price': getEntryPrice,
      'GET /slots/slot-1': SLOT,
      'GET /bookings/booking-1': BOOKING,
      'POST /outside-bookings': BOOKING,
      'PATCH /outside-bookings/booking-1': BOOKING,
      ...api,
    },
  });
}

async function renderFormWithName(options) {
  const result = await renderForm(options);
  await screen.findByText('Room for 3');
  fireEvent.changeText(screen.getByLabelText('Guest name'), 'Eli Moss');
  return result;
}

describe('a new booking', () => {
  test("takes the day's slot and the price of the party, even without payouts", async () => {
    const { getRequests } = await renderFormWithName();

    await addGuest('$100.00');
    await pressButton('Save');

    expect(getRequests('POST /outside-bookings')[0].body).toEqual({
      slot_id: 'slot-1',
      client_name: 'Eli Moss',
      party_size: 2,
      options: [],
      amount_cents: 10000,
      paid: false,
      client_phone: '',
      client_email: '',
      contact_note: '',
    });
  });

  test('starts with the package of packageId', async () => {
    const otherPackage = { ...PACKAGE, id: 'package-2', title: 'Winter float' };

    await renderForm({
      params: { date: '2027-06-12', packageId: 'package-1' },
      api: { 'GET /me/packages': createPage([otherPackage, PACKAGE]) },
    });

    await screen.findByText('Room for 3');
    expect(screen.getByRole('radio', { name: 'Morning float' })).toBeChecked();
  });

  test('leads to its day in Calendar', async () => {
    const { getLastNavigation } = await renderFormWithName();

    await pressButton('Save');

    await waitFor(() =>
      expect(getLastNavigation()).toEqual({
        name: 'GuideTabs',
        params: { screen: 'Calendar', params: { date: '2027-06-12' } },
      }),
    );
  });

  test('takes the details of a suggested client', async () => {
    const api = { 'GET /me/clients': createPage([LISTED_CLIENT]) };
    const { getRequests } = await renderFormWithName({ api });

    await pressButton(/Hank Mercer/);
    await pressButton('Save');

    expect(getRequests('POST /outside-bookings')[0].body).toMatchObject({
      client_record_id: 'client-1',
      client_name: 'Hank Mercer',
      client_email: 'hank@example.com',
    });
  });

  test("drops a suggested client's email when another name is typed", async () => {
    await renderFormWithName({ api: { 'GET /me/clients': createPage([LISTED_CLIENT]) } });
    await pressButton(/Hank Mercer/);

    fireEvent.changeText(screen.getByLabelText('Guest name'), 'Ida Berg');

    await waitFor(() => expect(screen.getByLabelText('Email')).toHaveDisplayValue(''));
  });

  test('folds the channel and the payment link of a plain trip', async () => {
    await renderFormWithName({ api: { 'GET /me/guide-profile': PROFILE_WITH_PAYOUTS } });
    expect(screen.queryByText(/Send a payment link|Reseller/)).toBeNull();

    await pressButton('More options');

    expect(screen.getAllByText(/Send a payment link|Reseller/)).toHaveLength(2);
  });

  test('offers the payment link at once for a trip with a deposit', async () => {
    const api = {
      'GET /me/guide-profile': PROFILE_WITH_PAYOUTS,
      'GET /me/packages': createPage([{ ...PACKAGE, deposit_percent: 30 }]),
    };

    await renderFormWithName({ api });

    expect(screen.getByText('Send a payment link')).toBeOnTheScreen();
  });

  test('keeps a typed amount when the party grows', async () => {
    await renderFormWithName();

    fireEvent.changeText(screen.getByLabelText('Amount'), '42,50');
    await pressButton('Increase Party size');

    expect(screen.getByText('$42.50')).toBeOnTheScreen();
  });

  test.each([
    ['Guest name', ' ', 'Enter the guest’s name.'],
    ['Amount', 'abc', 'Enter an amount such as 50.00.'],
  ])('shows an error for the %s %j', async (label, text, expectedMessage) => {
    await renderFormWithName();

    fireEvent.changeText(screen.getByLabelText(label), text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('does not fall back to another day when the day has no slot', async () => {
    await renderForm({ params: { date: '2027-06-11' } });

    expect(await screen.findByText(/no departure on Fri, Jun 11/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  describe('with a departure that has started', () => {
    const NEXT_SLOT = { ...SLOT, id: 'slot-2', local_date: '2027-06-13' };

    function renderStartedSlot({ today, date }) {
      const slots = [{ ...SLOT, unavailable_reason: 'started' }, NEXT_SLOT];
      const choices = slots.map((slot) => ({ ...slot, seats_available: 3, conflict: null }));
      const api = {
        'GET /me/guide-profile': { ...PROFILE, today },
        [SLOTS_ROUTE]: createPage(choices),
      };
      return renderForm({ params: { date }, api });
    }

    test("does not preselect today's", async () => {
      await renderStartedSlot({ today: '2027-06-12', date: '2027-06-12' });

      expect(await screen.findByRole('radio', { name: /9:00.AM, Started/ })).not.toBeChecked();
    });

    test("does not select today's when its day is pressed", async () => {
      await renderStartedSlot({ today: '2027-06-12', date: '2027-06-13' });

      await pressByRole('radio', /June 12/);

      expect(screen.getByRole('radio', { name: /9:00.AM, Started/ })).not.toBeChecked();
    });

    test("selects today's when its time is pressed", async () => {
      await renderStartedSlot({ today: '2027-06-12', date: '2027-06-12' });

      await pressByRole('radio', /Started/);

      expect(screen.getByRole('radio', { name: /Started/ })).toBeChecked();
    });

    test("preselects a past day's", async () => {
      await renderStartedSlot({ today: '2027-06-13', date: '2027-06-12' });

      expect(await screen.findByRole('radio', { name: /9:00/ })).toBeChecked();
    });
  });

  describe('with a later departure on the same day', () => {
    const LATER_SLOT = { ...SLOT, id: 'slot-2', local_time: '13:00' };

    /** The result's `changeFirstSlot` and `removeFirstSlot` apply to later responses. */
    async function renderTwoSlots(api) {
      const freeSlot = { ...SLOT, seats_available: 3, conflict: null };
      const laterSlot = { ...LATER_SLOT, seats_available: 4, conflict: null };
      let firstSlots = [freeSlot];
      const view = await renderFormWithName({
        api: { [SLOTS_ROUTE]: () => createPage([...firstSlots, laterSlot]), ...api },
      });
      const changeFirstSlot = (changes) => (firstSlots = [{ ...freeSlot, ...changes }]);
      const removeFirstSlot = () => (firstSlots = []);
      return { ...view, changeFirstSlot, removeFirstSlot };
    }

    test('repeats the request after a lost response that filled its slot', async () => {
      const route = 'POST /outside-bookings';
      const { getRequests, changeFirstSlot } = await renderTwoSlots({ [route]: NETWORK_FAILURE });
      changeFirstSlot({ seats_available: 0 });
      await pressButton('Save');
      await screen.findByText('Full');

      await pressButton('Save');

      await waitFor(() => expect(getRequests(route)).toHaveLength(2));
      const [first, second] = getRequests(route);
      expect(second.body).toEqual(first.body);
    });

    test('selects no other slot when the preselected one is withdrawn', async () => {
      const { queryClient, removeFirstSlot } = await renderTwoSlots();
      removeFirstSlot();

      await act(() => queryClient.invalidateQueries());

      await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
    });
  });

  test('asks for a date and time when the package has no slots', async () => {
    await renderForm({ api: { [SLOTS_ROUTE]: createPage([]) } });

    expect(await screen.findByRole('button', { name: /^Start time/ })).toBeOnTheScreen();
  });

  test('sends ignore_conflicts only after the guide accepts the warning', async () => {
    const conflict = createErrorResponse(409, 'slot_conflict', { details: { reason: 'overlap' } });
    const { getRequests, getLastNavigation } = await renderFormWithName({
      api: { 'POST /outside-bookings': ({ body }) => (body.ignore_conflicts ? BOOKING : conflict) },
    });

    await pressButton('Save');
    await pressButton('Book anyway');

    await waitFor(() => expect(getLastNavigation()).toBeDefined());
    const requests = getRequests('POST /outside-bookings');
    expect(requests.map(({ body }) => body.ignore_conflicts)).toEqual([undefined, true]);
  });

  test('says why it was refused and keeps the input', async () => {
    const response = createErrorResponse(409, 'slot_full', { details: { seats_available: 0 } });
    await renderFormWithName({ api: { 'POST /outside-bookings': response } });

    await pressButton('Save');

    expect(await screen.findByText(/doesn’t have room/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Eli Moss')).toBeOnTheScreen();
  });

  test('leads a guide without a profile to Guide Setup', async () => {
    const { getLastNavigation } = await renderForm({ user: NEW_GUIDE_USER });

    await pressButton('Start guide setup');

    expect(getLastNavigation().name).toBe('GuideSetup');
  });

  test('leads a guide without packages to the editor', async () => {
    const api = { 'GET /me/packages': createPage([]) };
    const { getLastNavigation } = await renderForm({ api });

    await pressButton('Create a package');

    expect(getLastNavigation().name).toBe('PackageEditor');
  });
});

test('a booking for a given slot offers no other slot', async () => {
  await renderFormWithName({ params: { slotId: 'slot-1' } });

  expect(screen.getByText('Morning float')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /9:00/ })).toBeNull();
});

test('an edit prices a larger party at the rate of the booking', async () => {
  const { getRequests, hasGoneBack } = await renderForm({ params: { bookingId: 'booking-1' } });
  await screen.findByText('Room for 5');

  await addGuest('$120.00');
  await pressButton('Save');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  const [{ body }] = getRequests('PATCH /outside-bookings/booking-1');
  expect(body).toMatchObject({ slot_id: 'slot-1', party_size: 3, amount_cents: 12000 });
});

test('an edit of the note sends nothing else', async () => {
  const { getRequests, hasGoneBack } = await renderForm({ params: { bookingId: 'booking-1' } });
  await screen.findByText('Room for 5');

  fireEvent.changeText(screen.getByLabelText('Note'), 'Left-handed');
  await pressButton('Save');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  const [{ body }] = getRequests('PATCH /outside-bookings/booking-1');
  expect(body).toEqual({ contact_note: 'Left-handed' });
});
