import { createBodyValidator } from '../../middleware/inputValidators.js';
import { approveBooking, declineBooking } from '../../services/bookings/bookingActions.js';
import { getBooking } from '../../services/bookings/bookings.js';
import { getBookingPath } from '../../views/pages/paths.js';
import { handleForm } from '../forms.js';
import { redirectTo } from '../responses.js';
import { createActionRequest, requireBookingRole } from './access.js';
import { showBookingPage } from './booking.js';

const validateDecline = createBodyValidator('declineBooking');

/** Lets a guide answer a request from its email, without the app. */
export function addRequestAnswers(router, context) {
  async function showPage(req, res) {
    req.booking = await getBooking(context, req.user, req.booking.id);
    await showBookingPage(req, res);
  }

  async function submitForm(req, res) {
    if (req.body.intent === 'approve') {
      await approveBooking(context, createActionRequest(req));
    } else {
      const input = validateDecline({ message: req.body.message });
      await declineBooking(context, createActionRequest(req, input));
    }
    redirectTo(res, getBookingPath(req.booking.id));
  }

  router
    .route('/trips/:id/answer')
    .all(requireBookingRole(context, 'guide'))
    .get(showBookingPage)
    .post(handleForm(submitForm, showPage));
}
