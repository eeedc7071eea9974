import { CLIENT_CSV_COLUMNS } from '../../serializers/clients/clients.js';
import {
  eraseClient,
  exportClients,
  getClient,
  listChannels,
  listClients,
  mergeClients,
  updateClient,
} from '../../services/clients/clients.js';
import { sendCsv } from '../csv.js';
import { getIdempotency, getPhoneRegion } from '../headers.js';

export function addClientRoutes(router, context) {
  router.get('/me/clients', async (req, res) => {
    res.json(await listClients(context, req.user, req.query));
  });

  router.get('/me/clients.csv', async (req, res) => {
    await sendCsv(res, CLIENT_CSV_COLUMNS, exportClients(context, req.user));
  });

  router.get('/me/clients/:id', async (req, res) => {
    res.json(await getClient(context, req.user, req.params.id));
  });

  router.patch('/me/clients/:id', async (req, res) => {
    const request = { user: req.user, recordId: req.params.id, input: req.body };
    res.json(await updateClient(context, { ...request, phoneRegion: getPhoneRegion(req) }));
  });

  router.post('/me/clients/:id/merge', async (req, res) => {
    const request = { user: req.user, recordId: req.params.id, duplicateId: req.body.duplicate_id };
    res.json(await mergeClients(context, { ...request, idempotency: getIdempotency(req) }));
  });

  router.delete('/me/clients/:id', async (req, res) => {
    await eraseClient(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.get('/me/channels', async (req, res) => {
    res.json(await listChannels(context, req.user));
  });
}
