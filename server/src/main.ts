import {readConfig} from './config/readConfig';
import {SetupError} from './config/SetupError';
import {createServer} from './createServer';
import {loadEnvironment} from './environment';
import {createSmtpMailer} from './mail/smtpMailer';
import {loadPassNotifier} from './passes/loadPassNotifier';

const stopRequested = new Promise(resolve => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

try {
  const config = readConfig(loadEnvironment());
  const server = await createServer({
    config,
    mailer: config.smtp && createSmtpMailer(config.smtp),
    passNotifier: config.passNotifierModule
      ? loadPassNotifier(config.passNotifierModule)
      : undefined,
  });
  await stopRequested;
  await server.close();
  // The deployer's notifier may hold sockets that would keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
