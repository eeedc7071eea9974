import { getPackageDetail } from '../../services/catalog/packageDetail.js';
import { getPublicGuide } from '../../services/catalog/publicGuides.js';
import { buildGuidePage, buildPackagePage } from '../../views/pages/catalog/catalogPages.js';
import { sendPage } from '../responses.js';
import { readIdParameter } from '../validation.js';

export function addCatalogPages(router, context) {
  router.get('/g/:slug', async (req, res) => {
    const guide = await getPublicGuide(context, req.user, req.params.slug);
    if (guide.slug === req.params.slug)
      return sendPage(res, 'catalog/guide', buildGuidePage(guide));
    // A guide can return to a former slug, and a cached redirect would then loop.
    res.set('Cache-Control', 'no-store').redirect(301, `/g/${guide.slug}`);
  });

  router.get('/p/:id', async (req, res) => {
    const tripPackage = await getPackageDetail(context, req.user, readIdParameter(req));
    sendPage(res, 'catalog/package', buildPackagePage(tripPackage));
  });
}
