import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

function connectToPostgres(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/**
 * Forwards a loopback port to PostgreSQL until the test ends. Between `stop()` and `start()`, the
 * clients of `url` see what a restart of PostgreSQL causes: closed, then refused connections.
 * After `freeze()` no connection answers. `failOver()` then serves new connections only.
 */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isFrozen = false;

  function forwardSocket(source, destination) {
    sockets.add(source);
    if (!isFrozen) source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const proxy = createServer((clientSocket) => {
    const postgresSocket = connectToPostgres(databaseUrl);
    forwardSocket(clientSocket, postgresSocket);
    forwardSocket(postgresSocket, clientSocket);
  });

  async function listenOnPort(port) {
    await once(proxy.listen(port, '127.0.0.1'), 'listening');
    return proxy.address().port;
  }

  function stopProxy() {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }

  function freezeProxy() {
    isFrozen = true;
    sockets.forEach((socket) => socket.unpipe());
  }

  const port = await listenOnPort(0);
  onTestFinished(stopProxy);

  const url = Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port });
  url.searchParams.delete('host');
  return {
    url: url.href,
    stop: stopProxy,
    start: () => listenOnPort(port),
    freeze: freezeProxy,
    failOver: () => (isFrozen = false),
  };
}
