import {once} from 'node:events';
import {createServer} from 'node:net';
import {setting, SetupError} from './settings';

/** The port that a setting names, checked before anything slow starts. */
export async function freePort(name: string, usual: number): Promise<number> {
  const wanted = setting(name) ?? usual;
  const probe = createServer();
  try {
    await once(probe.listen(Number(wanted), '127.0.0.1'), 'listening');
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new SetupError(
      isTaken
        ? `Port ${wanted} is taken. Stop what is using it, or set ${name} to another port.`
        : `Cannot listen on port ${wanted}. Set ${name} to a number from 1024 to 65535.`,
    );
  }
  await once(probe.close(), 'close');
  return Number(wanted);
}
