import getPort from 'get-port';
import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';

/** A loopback TCP proxy to `databaseUrl`. Stopping it simulates a PostgreSQL outage. */
export async function createDatabaseProxy(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets: net.Socket[] = [];
  const server = net.createServer(socket => {
    sockets.push(socket);
    pipeline(socket, net.connect(target), socket, () => undefined);
  });

  const proxyPort = await getPort({host: '127.0.0.1'});
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');

  return {
    url: url.href,
    start: async () => {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    stop: () => {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
