import { getPublicGuide, listPublicReviews } from '../../services/catalog/publicGuides.js';
import { setEndorsement } from '../../services/reviews/endorsements.js';

export function addGuideRoutes(router, context) {
  router.get('/guides/:slug', async (req, res) => {
    res.json(await getPublicGuide(context, req.user, req.params.slug));
  });

  router.get('/guides/:slug/reviews', async (req, res) => {
    res.json(await listPublicReviews(context, req.user, req.params.slug, req.query));
  });

  router.put('/guides/:slug/endorsement', async (req, res) => {
    res.json(await setEndorsement(context, req.user, req.params.slug, true));
  });

  router.delete('/guides/:slug/endorsement', async (req, res) => {
    res.json(await setEndorsement(context, req.user, req.params.slug, false));
  });
}
