import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { onTestFinished } from 'vitest';

const CLIENT_ADDRESS = '192.0.2.1';

/** Forwards HTTP to `proxy.upstreamUrl` with the headers of a proxy that terminates https. */
export async function startReverseProxy() {
  const proxy = { upstreamUrl: undefined };
  const httpServer = createServer((req, res) => {
    const headers = {
      ...req.headers,
      'x-forwarded-for': CLIENT_ADDRESS,
      'x-forwarded-proto': 'https',
    };
    const upstreamRequest = request(proxy.upstreamUrl + req.url, { method: req.method, headers });
    upstreamRequest.on('response', (response) =>
      response.pipe(res.writeHead(response.statusCode, response.headers)),
    );
    upstreamRequest.on('error', () => res.writeHead(502).end());
    req.pipe(upstreamRequest);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return Object.assign(proxy, { url: `http://127.0.0.1:${httpServer.address().port}` });
}
