import { createSchemaValidator, readIdParameter } from '../../middleware/inputValidators.js';
import { getGuestForm, submitGuestForm } from '../../services/waivers/guestForms.js';
import { buildPath } from '../../views/pages/paths.js';
import { buildGuestFormPage } from '../../views/pages/waivers/guestFormPage.js';
import { handleForm } from '../forms.js';
import { redirectTo, sendPage } from '../responses.js';
import { readAnswers } from './answers.js';

const validateGuestForm = createSchemaValidator('GuestFormInput');

function readGuestForm({ body }) {
  return validateGuestForm({
    guest_name: body.guest_name,
    is_minor: 'is_minor' in body,
    guardian_name: 'is_minor' in body ? body.guardian_name : '',
    has_agreed: 'has_agreed' in body,
    waiver_version: body.waiver_version,
    answers: readAnswers(body),
  });
}

export function addGuestFormPage(router, context) {
  async function showPage(req, res) {
    const guestForm = await getGuestForm(context, readIdParameter(req, 'token'));
    const isSent = req.method === 'GET' && 'sent' in req.query;
    sendPage(res, 'waivers/guestForm', buildGuestFormPage(guestForm, { path: req.path, isSent }));
  }

  async function submitForm(req, res) {
    await submitGuestForm(context, readIdParameter(req, 'token'), readGuestForm(req));
    redirectTo(res, buildPath(req.path, { sent: 1 }));
  }

  router.route('/guests/:token').get(showPage).post(handleForm(submitForm, showPage));
}
