import { createBodyValidator } from '../../middleware/inputValidators.js';
import { changeBooking, previewBookingChange } from '../../services/bookings/bookingChanges.js';
import { listBookingSlots } from '../../services/bookings/bookingChoices.js';
import { buildChangePage, buildMovePage } from '../../views/pages/bookings/changePages.js';
import { describeFormError } from '../../views/pages/errorText.js';
import { buildMonthPicker } from '../../views/pages/packages/monthPicker.js';
import { buildPath, getBookingPath } from '../../views/pages/paths.js';
import { readPickerChoice } from '../catalog/monthPicker.js';
import { handleForm, readQuery } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { createActionRequest, requireBookingRole } from './access.js';
import { applyStep, listPartyFields, readSelection } from './party.js';

const validateChange = createBodyValidator('changeBooking');

const isAllowed = (req, action) => req.booking.allowed_actions.includes(action);

async function saveChange(context, req, res, change) {
  const input = validateChange({
    ...change,
    expected_amount_cents: req.body.expected_amount_cents,
  });
  await changeBooking(context, createActionRequest(req, input));
  redirectTo(res, buildPath(getBookingPath(req.booking.id), { done: 'changed' }));
}

/** The booking's own options, which are the only ones that its client can lower. */
function listBookedOptions({ items }) {
  return items.filter((item) => item.option_id).map(({ option_id: id, kind }) => ({ id, kind }));
}

/** The counts are in the query string, so each step shows its total before anything changes. */
function addPartyPage(router, context, requireClient) {
  async function previewParty(req, fields) {
    try {
      const selection = readSelection(listBookedOptions(req.booking), fields);
      const query = validateChange({ ...selection, expected_amount_cents: 0 });
      return { preview: await previewBookingChange(context, req.user, req.booking.id, query) };
    } catch (error) {
      if (!(error.status < 500)) throw error;
      const { fieldErrors, alert } = describeFormError(error);
      return { error: Object.values(fieldErrors)[0] ?? alert };
    }
  }

  async function readParty(req) {
    const bookedFields = listPartyFields(req.booking);
    const fields = { ...bookedFields, ...readQuery(req), ...req.body };
    const [priceList, result] = await Promise.all([
      previewBookingChange(context, req.user, req.booking.id, {}),
      previewParty(req, fields),
    ]);
    return { priceList, bookedFields, fields, ...result };
  }

  async function showPage(req, res) {
    const { booking } = req;
    if (!isAllowed(req, 'cancel')) return redirectTo(res, getBookingPath(booking.id));
    const party = isAllowed(req, 'change_party') && (await readParty(req));
    sendPage(res, 'bookings/change', buildChangePage(booking, party));
  }

  async function submitForm(req, res) {
    const { intent, expected_amount_cents: expectedAmountCents, ...fields } = req.body;
    if (intent === 'update' || fields.step || !expectedAmountCents) {
      return redirectTo(res, buildPath(req.path, applyStep(fields)));
    }
    await saveChange(context, req, res, readSelection(listBookedOptions(req.booking), fields));
  }

  router
    .route('/trips/:id/change')
    .all(requireClient)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}

function addMovePage(router, context, requireClient) {
  async function showPage(req, res) {
    const { booking, user } = req;
    if (!isAllowed(req, 'reschedule')) return redirectTo(res, getBookingPath(booking.id, 'change'));
    const { items } = await listBookingSlots(context, user, booking.id);
    const slots = items.filter((slot) => slot.seats_available >= booking.party_size);
    const firstDate = slots[0]?.local_date ?? booking.local_date;
    const lastDate = slots.at(-1)?.local_date ?? firstDate;
    const defaultDate = slots.some((slot) => slot.local_date >= booking.local_date)
      ? booking.local_date
      : lastDate;
    const picker = buildMonthPicker({ ...readPickerChoice(req, firstDate, defaultDate), slots });

    const slot = slots.find(({ id }) => id === readQuery(req).slot_id);
    const preview =
      slot && (await previewBookingChange(context, user, booking.id, { slot_id: slot.id }));
    sendPage(res, 'bookings/move', buildMovePage(booking, { picker, slot, preview }));
  }

  function submitForm(req, res) {
    return saveChange(context, req, res, { slot_id: req.body.slot_id });
  }

  router
    .route('/trips/:id/move')
    .all(requireClient)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}

export function addChangePages(router, context) {
  const requireClient = requireBookingRole(context, 'client');
  addPartyPage(router, context, requireClient);
  addMovePage(router, context, requireClient);
}
