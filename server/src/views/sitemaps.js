// The URLs hold only slugs, UUIDs and numbers, so none needs escaping.

function renderUrlList(listTag, entryTag, urls) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${listTag} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...urls.map((url) => `<${entryTag}><loc>${url}</loc></${entryTag}>`),
    `</${listTag}>\n`,
  ].join('\n');
}

export function renderSitemap(urls) {
  return renderUrlList('urlset', 'url', urls);
}

export function renderSitemapIndex({ publicUrl }, pageCount) {
  const getPageUrl = (value, index) => `${publicUrl}/sitemap.xml?page=${index + 1}`;
  return renderUrlList('sitemapindex', 'sitemap', Array.from({ length: pageCount }, getPageUrl));
}

/** Secret pages are not disallowed, because a crawler must fetch one to read its `noindex`. */
export function renderRobotsFile({ publicUrl }) {
  return `User-agent: *\nAllow: /\nSitemap: ${publicUrl}/sitemap.xml\n`;
}
