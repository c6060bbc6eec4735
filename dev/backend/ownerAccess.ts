import type {LoginRequest} from '@countermark/contract';
import {EntityManager} from 'typeorm';
import {AccountsService} from '../../server/src/auth/accounts.service';
import {OwnerAccountEntity} from '../../server/src/auth/ownerAccount.entity';
import {OwnerTokenEntity} from '../../server/src/auth/ownerToken.entity';
import {addMs, HOUR_MS} from '../../server/src/clock';
import {randomToken, sha256} from '../../server/src/secrets';
import {Dashboard} from '../api/Dashboard';
import type {Backend} from './startBackend';

function findAccount(
  {server}: Backend,
  email: string,
): Promise<OwnerAccountEntity> {
  return server.app
    .get(EntityManager)
    .findOneByOrFail(OwnerAccountEntity, {email});
}

/** Needs no password, since anyone trying the app may have reset the sample one. */
export function dashboardFor(backend: Backend, email: string): Dashboard {
  const {server, clock} = backend;
  return new Dashboard(server.url, async () => {
    const {staffId} = await findAccount(backend, email);
    const token = randomToken();
    await server.app.get(EntityManager).insert(OwnerTokenEntity, {
      staffId,
      tokenHash: sha256(token),
      expiresAt: addMs(clock.now(), HOUR_MS),
    });
    return token;
  });
}

/** Undoes a reset, so that the login on the page works. */
export async function restorePassword(
  backend: Backend,
  login: LoginRequest,
): Promise<void> {
  const {staffId} = await findAccount(backend, login.email);
  await backend.server.app.get(AccountsService).setSignIn(staffId, login);
}
