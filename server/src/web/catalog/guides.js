import QRCode from 'qrcode';
import { enlargePng } from '../../adapters/imageProcessor.js';
import { getProfileUrl } from '../../domain/urls.js';
import { createQueryValidator } from '../../middleware/inputValidators.js';
import {
  getPublicGuide,
  listPublicReviews,
  resolveGuide,
} from '../../services/catalog/publicGuides.js';
import { buildGuidePage } from '../../views/pages/guides/guidePage.js';
import { readQuery } from '../forms.js';
import { sendPage } from '../responses.js';

const QR_COLOR = { dark: '#0f172a' };
// About 1,200 pixels in all, which prints sharply 10 cm wide.
const QR_PIXELS_PER_MODULE = 32;

const validateReviewQuery = createQueryValidator('listGuideReviews');

export function addGuidePages(router, context) {
  router.get('/g/:slug', async (req, res) => {
    const guide = await getPublicGuide(context, req.user, req.params.slug);
    if (guide.slug === req.params.slug) return sendPage(res, 'guides/guide', buildGuidePage(guide));
    // A guide can return to a former slug, and a cached redirect would then loop.
    res.set('Cache-Control', 'no-store').redirect(301, `/g/${guide.slug}`);
  });

  router.get('/g/:slug/reviews', async (req, res) => {
    const { slug } = req.params;
    const query = validateReviewQuery({ cursor: readQuery(req).cursor });
    const reviewPage = await listPublicReviews(context, req.user, slug, query);
    const title = `Reviews of ${reviewPage.guide_name}`;
    sendPage(res, 'guides/reviews', { title, slug, reviewPage });
  });

  router.get('/g/:slug/poster', async (req, res) => {
    const guide = await getPublicGuide(context, undefined, req.params.slug);
    const qrCode = await QRCode.toString(guide.profile_url, { type: 'svg', color: QR_COLOR });
    sendPage(res, 'poster/poster', { title: `Poster for ${guide.display_name}`, guide, qrCode });
  });

  router.get('/g/:slug/qr.png', async (req, res) => {
    const { slug } = await resolveGuide(context, undefined, req.params.slug);
    // qrcode draws on the main thread, where the full size would take over 100 ms.
    const options = { scale: 1, color: QR_COLOR };
    const qrCode = await QRCode.toBuffer(getProfileUrl(context.config, slug), options);
    res.type('png').send(await enlargePng(qrCode, QR_PIXELS_PER_MODULE));
  });
}
