import type {Backend} from '../../dev/backend/startBackend';
import {worldFunctions} from '../../dev/backend/worldFunctions';
import {CAFE} from '../../dev/sample/cafe';
import {seedCafe} from '../../dev/sample/seedCafe';
import {BusinessesService} from '../../server/src/businesses/businesses.service';

/** What tests need from inside the server's process. */
export function stackFunctions(backend: Backend) {
  const {server, clock, wallets, mailer} = backend;
  const businesses = server.app.get(BusinessesService);
  let cafesOpened = 0;

  const functions = {
    createBusiness: businesses.create.bind(businesses),
    readClock: async () => clock.now().toISOString(),
    moveClock: async (time: string) => clock.moveTo(new Date(time)),
    resetClock: async () => clock.reset(),
    readPassCalls: async (id: string) => (await wallets.passFor(id)).calls,
    readMail: async (address: string) => mailer.mailTo(address),

    async openSampleCafe() {
      // An e-mail owns one business, and a worker's tests share a database.
      const suffix = cafesOpened++ || '';
      const email = CAFE.login.email.replace('@', `${suffix}@`);
      await seedCafe(backend, email);
      Object.assign(functions, worldFunctions(backend, email));
      return {login: {...CAFE.login, email}};
    },
  };
  return functions;
}

export type StackFunctions = ReturnType<typeof stackFunctions>;
