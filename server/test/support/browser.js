import request from 'supertest';

const ENTITIES = {
  '&nbsp;': ' ',
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

function decodeEntities(html) {
  return html.replaceAll(/&(amp|lt|gt|quot|nbsp|#39);/g, (entity) => ENTITIES[entity]);
}

/** The page's text as a visitor reads it, with single spaces. */
export function readText({ text: html }) {
  const body = html.slice(html.indexOf('<body'));
  return decodeEntities(body.replaceAll(/<[^>]*>/g, ' ')).replaceAll(/\s+/g, ' ');
}

/** The names and values of the page's hidden inputs. */
export function readHiddenFields({ text: html }) {
  const inputs = html.matchAll(/<input type="hidden" name="([^"]+)" value="([^"]*)"/g);
  return Object.fromEntries([...inputs].map(([, name, value]) => [name, decodeEntities(value)]));
}

/**
 * A visitor of the public site who keeps cookies, signed in when `user` is given. `get` and `post`
 * return one response. `open` and `submit` follow the site's redirects, and add the final `path`.
 */
export function createBrowser(server, user) {
  const { publicUrl } = server.context.config;
  const cookies = new Map(user && [['trailhand_session', user.token]]);

  function storeCookies(response) {
    for (const header of response.headers['set-cookie'] ?? []) {
      const [, name, value] = header.match(/^([^=]+)=([^;]*)/);
      if (value) cookies.set(name, value);
      else cookies.delete(name);
    }
  }

  function createRequest(method, url) {
    return request(server.url)
      [method](url.replace(publicUrl, ''))
      .accept('html')
      .set('Cookie', [...cookies].map((cookie) => cookie.join('=')).join('; '))
      .on('response', storeCookies);
  }

  const get = (url) => createRequest('get', url);
  const post = (url, fields = {}) =>
    createRequest('post', url).set('Origin', publicUrl).type('form').send(fields);

  /** Stops at a redirect to the fake gateway's pages, which are not part of the site. */
  async function followRedirects(path, response) {
    const location = response.headers.location?.replace(publicUrl, '');
    if (!location || location.startsWith('/dev/')) return Object.assign(response, { path });
    return followRedirects(location, await get(location));
  }

  return {
    get,
    post,
    open: async (url) => followRedirects(url, await get(url)),
    submit: async (url, fields) => followRedirects(url, await post(url, fields)),
  };
}

export function readSignInCode(server) {
  return server.mailbox.messages[0].text.match(/\b\d{6}\b/)[0];
}
