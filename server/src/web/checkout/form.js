import { normalizePhone } from '../../domain/accounts/contacts.js';
import { ApiError, createFieldError } from '../../domain/errors.js';
import { resolveCheckoutAnswers } from '../../domain/waivers/questions.js';
import { createBodyValidator } from '../../middleware/inputValidators.js';
import { getPhoneRegion } from '../../routes/headers.js';
import { getQuote } from '../../services/bookings/quotes.js';
import { getPackageDetail } from '../../services/catalog/packageDetail.js';
import {
  buildCheckoutPage,
  buildPausedPage,
  buildUnavailablePage,
} from '../../views/pages/checkout/checkoutPage.js';
import { describeFormError } from '../../views/pages/errorText.js';
import { validateName } from '../accounts/names.js';
import { readSelection } from '../bookings/party.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';
import { readAnswers } from '../waivers/answers.js';

const validateCheckout = createBodyValidator('createCheckout');

/** What was typed, or else the party of the search and the account's phone number. */
function readFields(req) {
  if (req.draft) return req.draft.fields;
  const partySize = Number.parseInt(readQuery(req).party_size, 10) || 1;
  const baseCount = Math.max(Math.min(partySize, req.quote.slot.seats_available), 1);
  return { base_count: String(baseCount), client_phone: req.user?.phone ?? '' };
}

/** Returns the quote for the form's party, or throws the reason why that party has no price. */
async function quoteParty(context, req, fields) {
  const { slot, price_options: priceOptions } = req.quote;
  const selection = readSelection(priceOptions, fields);
  if (selection.party_size === 0) {
    throw createFieldError('party_size', 'too_few', 'party_size is 0', 1);
  }
  const input = validateCheckout({ ...selection, slot_id: slot.id, expected_amount_cents: 0 });
  const quote = await getQuote(context, slot.id, input, req.user);
  if (quote.selection) return quote;
  throw createFieldError('party_size', quote.selection_error, 'the party has no price');
}

/** The draft as the input of createCheckout. It throws before any code is sent for a bad form. */
export async function readCheckoutInput(context, req) {
  const { fields } = req.draft;
  const { slot, selection, questions } = await quoteParty(context, req, fields);
  if (selection.party_size > slot.seats_available) {
    const message = `party_size ${selection.party_size} exceeds seats_available`;
    const details = { party_size: selection.party_size, seats_available: slot.seats_available };
    throw new ApiError('slot_unavailable', message, details);
  }
  if (!req.user?.display_name) validateName(fields.display_name);
  const input = validateCheckout({
    slot_id: slot.id,
    party_size: selection.party_size,
    options: selection.options,
    terms_version: fields.terms_version,
    // A page whose party had no price showed no total, so the client has yet to see this one.
    expected_amount_cents: fields.expected_amount_cents || 0,
    answers: readAnswers(fields),
    contact_note: fields.contact_note,
    client_phone: fields.client_phone,
  });
  resolveCheckoutAnswers(questions, input.answers);
  const phone = normalizePhone('client_phone', input.client_phone, getPhoneRegion(req));
  // An absent number would mean the account's, which the client has just removed from the form.
  return { ...input, client_phone: phone ?? '' };
}

/** The checkout page's data for the draft. A party without a price gets `partyError`. */
export async function loadCheckoutPage(context, req) {
  const fields = readFields(req);
  try {
    return buildCheckoutPage(await quoteParty(context, req, fields), fields);
  } catch (error) {
    if (!error.fields) throw error;
    const [partyError] = Object.values(describeFormError(error).fieldErrors);
    return buildCheckoutPage({ ...req.quote, selection: null }, fields, partyError);
  }
}

export async function showCheckoutForm(context, req, res) {
  const page = await loadCheckoutPage(context, req);
  const { quote } = page;
  if (quote.slot.unavailable_reason === 'payouts_disabled') {
    const { guide } = await getPackageDetail(context, req.user, quote.slot.package_id);
    return sendPage(res, 'info/message', buildPausedPage(quote, guide.slug));
  }
  if (quote.slot.seats_available === 0) {
    return sendPage(
      res,
      'info/message',
      buildUnavailablePage(quote, { hasDraft: Boolean(req.draft) }),
    );
  }
  const form = { fieldErrors: {}, ...res.locals.form, values: readFields(req) };
  sendPage(res, 'checkout/checkout', { ...page, form });
}
