import { createBodyValidator, readIdParameter } from '../../middleware/inputValidators.js';
import { getQuote } from '../../services/bookings/quotes.js';
import {
  joinWaitlist,
  leaveWaitlist,
  listWaitlistEntries,
} from '../../services/schedule/waitlists.js';
import { getWaitlistPath } from '../../views/pages/paths.js';
import { buildWaitlistPage } from '../../views/pages/waitlists/waitlistPage.js';
import { handleForm, readQuery } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { requireUser } from '../session.js';

const validateEntry = createBodyValidator('joinWaitlist');

export function addWaitlistPage(router, context) {
  async function showPage(req, res) {
    const quote = await getQuote(context, readIdParameter(req));
    const { items } = await listWaitlistEntries(context, req.user);
    const entry = items.find(({ slot }) => slot.id === quote.slot.id);
    const { party_size: partySize, left } = readQuery(req);
    const page = buildWaitlistPage(quote, { entry, partySize, hasLeft: Boolean(left) });
    sendPage(res, 'waitlists/waitlist', page);
  }

  async function submitForm(req, res) {
    const slotId = readIdParameter(req);
    if (req.body.intent === 'leave') {
      await leaveWaitlist(context, req.user, slotId);
      return redirectTo(res, getWaitlistPath(slotId, { left: 1 }));
    }
    await joinWaitlist(
      context,
      req.user,
      slotId,
      validateEntry({ party_size: req.body.party_size }),
    );
    redirectTo(res, getWaitlistPath(slotId));
  }

  router
    .route('/waitlist/:id')
    .all(requireUser)
    .get(showPage)
    .post(handleForm(submitForm, showPage));
}
