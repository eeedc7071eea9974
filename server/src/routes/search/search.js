import helmet from 'helmet';
import { createAuthenticator } from '../../middleware/authentication.js';
import { rejectNulInUrl } from '../../middleware/input.js';
import { createQueryValidator } from '../../middleware/inputValidators.js';
import { listAlternatives } from '../../services/search/packageCards.js';
import { listPackageClusters } from '../../services/search/packageClusters.js';
import { searchPackagesAsJson } from '../../services/search/packageSearch.js';
import { searchGuides } from '../../services/search/search.js';

/** The busiest request has only the middleware that it needs. The rest would add half to its cost. */
export function addPackageSearchRoute(router, context) {
  const validateQuery = createQueryValidator('searchPackages');
  const middleware = [
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
    rejectNulInUrl,
    createAuthenticator(context),
  ];

  router.get('/packages', middleware, async (req, res) => {
    const body = await searchPackagesAsJson(context, req.user, validateQuery(req.query));
    res.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
  });
}

export function addSearchRoutes(router, context) {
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
