import { renderPage } from '../views/pages/render.js';

/** The UTC date, which decides only whether a page's dates show their year. */
export function getToday({ clock }) {
  return clock.now().toISOString().slice(0, 10);
}

/**
 * Sends a template of views/pages, which also gets `user`, `form`, `currentPath` and `today`.
 * @param {import('../views/pages/render.js').Page} page
 */
export function sendPage(res, templateName, page) {
  const { req, app, locals } = res;
  // Back can show a refused form again only if the browser has stored it.
  const isStorable = Boolean(page.canonicalUrl) || req.method === 'POST';
  const { context } = app.locals;
  const data = {
    user: req.user,
    form: locals.form,
    currentPath: req.originalUrl,
    today: getToday(context),
    ...page,
  };
  res.set('Cache-Control', isStorable ? 'private, no-cache' : 'no-store');
  res.send(renderPage(context.config, templateName, data));
}

/** Answers a form, so that a reload repeats a GET and not the form. */
export function redirectTo(res, url) {
  res.set('Cache-Control', 'no-store').redirect(303, url);
}

/** For a payment whose outcome the gateway has yet to give. The browser asks `returnPath` again. */
export function sendConfirmingPage(res, returnPath) {
  res.set('Refresh', `3; url=${returnPath}`);
  sendPage(res, 'info/confirming', { title: 'Confirming your payment', returnPath });
}
