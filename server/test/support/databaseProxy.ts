import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import pg from 'pg';

/** A loopback relay to the test's own database, so that a test can take it away from one server only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {host, port} = new pg.Client({connectionString: databaseUrl});
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set<Socket>();
  const relay = createServer(near => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const relayPort = relay.address().port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relayPort}`;

  const cutConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: url.href,
    cutConnections,
    async goDown() {
      const closed = once(relay.close(), 'close');
      cutConnections();
      await closed;
    },
    comeBack: () => once(relay.listen(relayPort, '127.0.0.1'), 'listening'),
  };
}
