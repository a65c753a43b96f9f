import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

/** Starts a loopback TCP proxy to `databaseUrl`, so that a test can cut off only its own access. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));
  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    close: () => server.close(),
  };
}
