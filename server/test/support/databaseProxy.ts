import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import pg from 'pg';

/** Encodes a PostgreSQL backend message: a type byte, a 4-byte length that includes itself, and `payload`. */
function encodeMessage(type: string, payload: string) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(4 + payload.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(payload)]);
}

const AUTHENTICATION_OK = encodeMessage('R', '\0\0\0\0');
const READY_FOR_QUERY = encodeMessage('Z', 'I');
const ADMIN_SHUTDOWN_ERROR = encodeMessage(
  'E',
  'SFATAL\0C57P01\0Mterminating connection\0\0',
);

/** Completes the startup handshake and terminates the session in a single write. */
function terminateAfterHandshake(clientSocket: Socket) {
  clientSocket.once('data', () =>
    clientSocket.end(
      Buffer.concat([AUTHENTICATION_OK, READY_FOR_QUERY, ADMIN_SHUTDOWN_ERROR]),
    ),
  );
}

/** A loopback TCP proxy to `databaseUrl`, for injecting connection faults into one server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {host, port} = new pg.Client({connectionString: databaseUrl});
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set<Socket>();

  function pipeSocket(source: Socket, destination: Socket) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  let shouldTerminateNext = false;
  const relay = createServer(clientSocket => {
    if (shouldTerminateNext) {
      shouldTerminateNext = false;
      terminateAfterHandshake(clientSocket);
      return;
    }
    const databaseSocket = connect(target);
    pipeSocket(clientSocket, databaseSocket);
    pipeSocket(databaseSocket, clientSocket);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const relayPort = relay.address().port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relayPort}`;

  const cutConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: url.href,
    cutConnections,
    terminateNextConnection() {
      shouldTerminateNext = true;
    },
    async goDown() {
      const closed = once(relay.close(), 'close');
      cutConnections();
      await closed;
    },
    comeBack: () => once(relay.listen(relayPort, '127.0.0.1'), 'listening'),
  };
}
