import type {Card, Program} from '@countermark/contract';
import type {WalletPass, WorldFunctions} from '../api/world';
import {CAFE} from '../sample/cafe';
import {dashboardFor} from './ownerAccess';
import type {HeldPass} from './LocalPassNotifier';
import type {Backend} from './startBackend';

function toWalletPass(
  {card: {passPushToken, ...card}, updatedAt, notifications}: HeldPass,
  programs: Program[],
): WalletPass {
  return {
    ...card,
    programName: programs.find(({id}) => id === card.programId)!.name,
    hasPushToken: passPushToken !== null,
    updatedAt,
    notifications,
  };
}

/** What the page can see and do around the sample café that `email` owns. */
export function worldFunctions(
  backend: Backend,
  email: string,
): WorldFunctions {
  const {wallets, mailer} = backend;
  const dashboard = dashboardFor(backend, email);
  return {
    async readWorld() {
      const cards = await dashboard.listAll<Card>('/owner/cards');
      const [programs, phones, passes] = await Promise.all([
        dashboard.listAll<Program>('/owner/programs'),
        dashboard.phones(),
        Promise.all(cards.map(({id}) => wallets.passFor(id))),
      ]);
      return {
        login: {...CAFE.login, email},
        activeDeviceIds: phones
          .filter(({status}) => status === 'active')
          .map(({id}) => id),
        passes: passes
          .map(pass => toWalletPass(pass, programs))
          .sort((a, b) => a.serial.localeCompare(b.serial)),
        mail: mailer.mailTo(email).toReversed(),
      };
    },
    dismissNotification: async id => wallets.dismiss(id),
    signPhoneOut: deviceId => dashboard.revokePhone(deviceId),
  };
}
