import { getPublicGuide, listPublicReviews } from '../../services/catalog/publicGuides.js';
import {
  listGuideEndorsers,
  removeEndorser,
  setEndorsement,
} from '../../services/reviews/endorsements.js';

export function addGuideRoutes(router, context) {
  router.get('/guides/:slug', async (req, res) => {
    res.json(await getPublicGuide(context, req.user, req.params.slug));
  });

  router.get('/guides/:slug/reviews', async (req, res) => {
    res.json(await listPublicReviews(context, req.user, req.params.slug, req.query));
  });

  router.get('/guides/:slug/endorsers', async (req, res) => {
    res.json(await listGuideEndorsers(context, req.user, req.params.slug, req.query));
  });

  router.delete('/me/endorsers/:id', async (req, res) => {
    await removeEndorser(context, req.user, req.params.id);
    res.status(204).end();
  });

  router.put('/guides/:slug/endorsement', async (req, res) => {
    res.json(await setEndorsement(context, req.user, req.params.slug, true));
  });

  router.delete('/guides/:slug/endorsement', async (req, res) => {
    res.json(await setEndorsement(context, req.user, req.params.slug, false));
  });
}
