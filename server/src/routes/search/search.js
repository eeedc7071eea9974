import { listAlternatives } from '../../services/search/packageCards.js';
import { listPackageClusters, searchPackagesAsJson } from '../../services/search/packageSearch.js';
import { searchGuides } from '../../services/search/search.js';

export function addSearchRoutes(router, context) {
  router.get('/packages', async (req, res) => {
    res.type('json').send(await searchPackagesAsJson(context, req.user, req.query));
  });

  router.get('/package-clusters', async (req, res) => {
    res.json(await listPackageClusters(context, req.user, req.query));
  });

  router.get('/packages/:id/alternatives', async (req, res) => {
    res.json(await listAlternatives(context, req.user, req.params.id, req.query));
  });

  router.get('/guides', async (req, res) => {
    res.json(await searchGuides(context, req.user, req.query));
  });
}
