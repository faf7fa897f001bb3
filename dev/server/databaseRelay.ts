import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** A network in front of a database that can stop carrying bytes without closing anything. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let silent = false;

  function carry(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', (bytes) => silent || to.write(bytes));
    from.on('error', () => {});
    from.on('close', () => to.destroy());
  }
  const relay = createServer((caller) => {
    const database = connect(target);
    carry(caller, database);
    carry(database, caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((relay.address() as AddressInfo).port));
  return {
    url: url.href,
    fallSilent: () => void (silent = true),
    /** As after a failover, the old connections are unknown at the other end. */
    recover: () => {
      for (const socket of sockets) socket.destroy();
      silent = false;
    },
    stop: () => void relay.close(),
  };
}
