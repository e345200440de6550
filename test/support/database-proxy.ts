import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export interface DatabaseProxy {
  /** The database's URL through the proxy. */
  url: string;
  /** While false, open and new connections are closed, as in a database outage. */
  setAvailable(isAvailable: boolean): void;
  close(): void;
}

/** Starts a loopback TCP proxy to a test database. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: net.Socket[] = [];
  let isForwarding = true;

  const server = net.createServer((socket) => {
    sockets.push(socket);
    if (isForwarding) pipeline(socket, net.connect(upstream), socket, () => socket.destroy());
    else socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(isAvailable: boolean): void {
    isForwarding = isAvailable;
    if (!isAvailable) for (const socket of sockets.splice(0)) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    setAvailable,
    close() {
      setAvailable(false);
      server.close();
    },
  };
}
