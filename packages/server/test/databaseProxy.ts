// A loopback TCP proxy that simulates an outage without stopping PostgreSQL.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port: proxyPort } = server.address() as AddressInfo;

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
