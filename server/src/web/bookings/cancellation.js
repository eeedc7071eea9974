import { createBodyValidator } from '../../middleware/inputValidators.js';
import { cancelBooking, withdrawBooking } from '../../services/bookings/bookingActions.js';
import { getBooking } from '../../services/bookings/bookings.js';
import { buildCancellationPage } from '../../views/pages/bookings/cancellationPage.js';
import { getBookingPath } from '../../views/pages/paths.js';
import { handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { createActionRequest, requireBookingRole } from './access.js';

const ENDING_ACTIONS = ['cancel', 'withdraw'];

const validateCancellation = createBodyValidator('cancelBooking');

export function addCancellationPage(router, context) {
  /** Reads the booking again, since a refusal means that it has changed. */
  async function showPage(req, res) {
    const booking = await getBooking(context, req.user, req.booking.id);
    const action = booking.allowed_actions.find((name) => ENDING_ACTIONS.includes(name));
    if (!action) return redirectTo(res, getBookingPath(booking.id));
    sendPage(res, 'bookings/cancel', buildCancellationPage(booking, action));
  }

  async function submitForm(req, res) {
    if (req.body.intent === 'withdraw') {
      await withdrawBooking(context, createActionRequest(req));
    } else {
      const input = validateCancellation({ refund_cents: req.body.refund_cents });
      await cancelBooking(context, createActionRequest(req, input));
    }
    redirectTo(res, getBookingPath(req.booking.id));
  }

  router
    .route('/trips/:id/cancel')
    .all(requireBookingRole(context, 'client'))
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}
