import { compressResponse } from '../../middleware/compression.js';
import { getPackageDetail, listSlots } from '../../services/catalog/packageDetail.js';

export function addPackageDetailRoutes(router, context) {
  router.get('/packages/:id', async (req, res) => {
    res.json(await getPackageDetail(context, req.user, req.params.id, req.query));
  });

  // A whole booking window can hold thousands of slots.
  router.get('/packages/:id/slots', compressResponse, async (req, res) => {
    res.json(await listSlots(context, req.user, req.params.id, req.query));
  });
}
