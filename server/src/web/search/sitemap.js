import { createNotFoundError } from '../../domain/errors.js';
import { countSitemapPages, listSitemapUrls } from '../../services/search/sitemap.js';
import { renderRobotsFile, renderSitemap, renderSitemapIndex } from '../../views/sitemaps.js';
import { readQuery } from '../forms.js';

export function addSitemap(router, context) {
  const { config } = context;

  /** One sitemap while everything fits in it, and otherwise an index of numbered ones. */
  async function renderRequestedSitemap({ page }) {
    const pageCount = await countSitemapPages(context);
    if (!page && pageCount > 1) return renderSitemapIndex(config, pageCount);

    const pageNumber = Number(page || 1);
    const isListed = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
    if (!isListed) throw createNotFoundError('sitemap page', page);
    return renderSitemap(await listSitemapUrls(context, pageNumber));
  }

  router.get('/sitemap.xml', async (req, res) => {
    const sitemap = await renderRequestedSitemap(readQuery(req));
    res.set('Cache-Control', 'public, max-age=3600').type('xml').send(sitemap);
  });

  router.get('/robots.txt', (req, res) => {
    res.type('text').send(renderRobotsFile(config));
  });
}
