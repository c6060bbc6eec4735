import {readConfig} from '../../server/src/config/readConfig';
import {createServer, type RunningServer} from '../../server/src/createServer';
import {setting} from '../settings';
import {LocalMailer} from './LocalMailer';
import {LocalPassNotifier} from './LocalPassNotifier';
import {MovableClock} from './MovableClock';

export interface Backend {
  server: RunningServer;
  wallets: LocalPassNotifier;
  mailer: LocalMailer;
  clock: MovableClock;
}

/** The real server on loopback, with local stand-ins for wallets and mail. Port 0 is any free one. */
export async function startBackend(
  databaseUrl: string,
  port = 0,
): Promise<Backend> {
  const mailer = new LocalMailer();
  const clock = new MovableClock();
  let wallets!: LocalPassNotifier;
  const server = await createServer({
    config: readConfig({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: setting('LOG_LEVEL') ?? 'warn',
    }),
    passNotifier: ({findCard}) => (wallets = new LocalPassNotifier(findCard)),
    mailer,
    clock,
  });
  return {server, wallets, mailer, clock};
}
