import { deletePackage } from '../../services/catalog/packageDeletion.js';
import {
  createPackage,
  duplicatePackage,
  listCurrencies,
  listGuidePackages,
  updatePackage,
} from '../../services/catalog/packages.js';
import { getIdempotency } from '../headers.js';

export function addPackageRoutes(router, context) {
  router.get('/me/packages', async (req, res) => {
    res.json(await listGuidePackages(context, req.user, req.query));
  });

  router.post('/packages', async (req, res) => {
    res.status(201).json(await createPackage(context, req.user, req.body, getIdempotency(req)));
  });

  router.patch('/packages/:id', async (req, res) => {
    res.json(await updatePackage(context, req.user, req.params.id, req.body));
  });

  router.delete('/packages/:id', async (req, res) => {
    await deletePackage(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.post('/packages/:id/duplicate', async (req, res) => {
    const copy = await duplicatePackage(context, req.user, req.params.id, getIdempotency(req));
    res.status(201).json(copy);
  });

  router.get('/currencies', (req, res) => {
    res.json(listCurrencies());
  });
}
