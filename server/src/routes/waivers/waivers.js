import { WAIVER_CSV_COLUMNS } from '../../serializers/waivers/guestForms.js';
import { confirmGuestNames, removeGuestForm } from '../../services/waivers/guestForms.js';
import { exportWaivers } from '../../services/waivers/waiverExport.js';
import { sendCsv } from '../csv.js';

export function addWaiverRoutes(router, context) {
  router.delete('/bookings/:id/guests/:guestId', async (req, res) => {
    res.json(await removeGuestForm(context, req.user, req.params.id, req.params.guestId));
  });

  router.post('/bookings/:id/confirm-guests', async (req, res) => {
    res.json(await confirmGuestNames(context, req.user, req.params.id));
  });

  router.get('/me/waivers.csv', async (req, res) => {
    await sendCsv(res, WAIVER_CSV_COLUMNS, exportWaivers(context, req.user, req.query));
  });
}
