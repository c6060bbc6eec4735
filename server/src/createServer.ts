import type {INestApplication} from '@nestjs/common';
import {AppModule, type ServerOptions} from './app.module';
import {SetupError} from './config/SetupError';
import {migrate} from './database/migrate';
import {createHttpApp} from './http/createHttpApp';
import {createLog} from './log';

export interface RunningServer {
  url: string;
  app: INestApplication;
  /** Finishes the requests and notifier calls under way, then lets go of the port and the database. */
  close(): Promise<void>;
}

/** Migrates the database, then listens. Port 0 takes any free port. */
export async function createServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {config} = options;
  const log = createLog(config.logLevel);
  await migrate(config.databaseUrl);
  const app = await createHttpApp(AppModule.forRoot(options, log), config, log);
  await app.init();
  try {
    await app.listen(config.port, config.host);
  } catch (error) {
    await app.close();
    throw new SetupError('Cannot listen on HOST and PORT', error);
  }
  const url = await app.getUrl();
  log.info(
    {url, passNotifier: !!options.passNotifier, mailer: !!options.mailer},
    'Listening',
  );
  return {url, app, close: () => app.close()};
}
