import { getPackageUrl, getProfileUrl } from '../../domain/urls.js';
import { countListings, listListings } from '../../queries/search/listings.js';

// The sitemap protocol allows 50,000 URLs in a file.
const SITEMAP_PAGE_SIZE = 10_000;

export async function countSitemapPages({ database }) {
  return Math.max(1, Math.ceil((await countListings(database)) / SITEMAP_PAGE_SIZE));
}

/** The pages of the guides and packages that search lists. `pageNumber` starts at 1. */
export async function listSitemapUrls({ config, database }, pageNumber) {
  const offset = (pageNumber - 1) * SITEMAP_PAGE_SIZE;
  const listings = await listListings(database, { offset, limit: SITEMAP_PAGE_SIZE });
  const urls = listings.map(({ id, slug }) =>
    slug ? getProfileUrl(config, slug) : getPackageUrl(config, id),
  );
  return pageNumber === 1 ? [`${config.publicUrl}/`, ...urls] : urls;
}
