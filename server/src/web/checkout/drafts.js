import { generateToken, hashToken } from '../../domain/tokens.js';
import { readIdParameter } from '../../middleware/inputValidators.js';
import { DRAFT_LIFETIME_MS, getDraft } from '../../services/bookings/checkoutDrafts.js';
import { getQuote } from '../../services/bookings/quotes.js';
import { readCookie, setCookie } from '../session.js';

const DRAFT_COOKIE = 'trailhand_checkout';
const DRAFT_COOKIE_PATH = '/book';

export function clearDraftCookie(res) {
  res.clearCookie(DRAFT_COOKIE, { path: DRAFT_COOKIE_PATH });
}

/**
 * Sets `req.quote` for the path's slot, `req.draftKey`, and `req.draft` once the browser has one.
 * A draft belongs to the package, so it also survives the choice of another time.
 */
export function createDraftLoader(context) {
  return async (req, res, next) => {
    req.quote = await getQuote(context, readIdParameter(req, 'slotId'));
    const token = readCookie(req, DRAFT_COOKIE) ?? generateToken();
    setCookie(res, DRAFT_COOKIE, token, DRAFT_LIFETIME_MS, DRAFT_COOKIE_PATH);
    req.draftKey = { tokenHash: hashToken(token), packageId: req.quote.slot.package_id };
    req.draft = await getDraft(context, req.draftKey);
    next();
  };
}
