import { getPackageDetail, listSlots } from '../../services/catalog/packageDetail.js';

export function addPackageDetailRoutes(router, context) {
  router.get('/packages/:id', async (req, res) => {
    res.json(await getPackageDetail(context, req.user, req.params.id, req.query));
  });

  router.get('/packages/:id/slots', async (req, res) => {
    res.json(await listSlots(context, req.user, req.params.id, req.query));
  });
}
