import {randomUUID} from 'node:crypto';
import {openShop} from '../../../server/test/support/shop';
import {connectHttpApi} from '../../../src/services/api/httpClient';
import {systemClock} from '../../../src/services/clock';
import {
  MEMORY_SERVER_URL,
  MemoryNetwork,
} from '../../memoryServer/MemoryNetwork';
import {MemoryServer} from '../../memoryServer/MemoryServer';
import {loopback} from './LiveShop';

// Each opens a business with a ten-stamp program, behind the same few handles.

export async function businessInMemory() {
  const server = new MemoryServer(systemClock, randomUUID);
  const {adapter} = new MemoryNetwork(server, systemClock);
  const {business} = server;
  const sam = business.addPerson('Sam', 'staff', '1234');
  return {
    connect: connection =>
      connectHttpApi({...connection, serverUrl: MEMORY_SERVER_URL}, adapter),
    login: business.login,
    staffId: sam.id,
    branchId: business.addBranch('Harbour').id,
    addCard: async serial => business.addCard(serial),
    deactivateStaff: async () => (sam.deactivatedAt = new Date()),
    deactivateProgram: async () =>
      (business.program.deactivatedAt = new Date()),
    revoke: async () => server.markEveryDevice('revoked'),
  };
}

export async function businessOn(server) {
  const {email, password, owner, staff, branch, program, addCard} =
    await openShop(server);
  return {
    connect: connection =>
      connectHttpApi({...connection, serverUrl: server.url}, loopback),
    login: {email, password},
    staffId: staff.id,
    branchId: branch.id,
    addCard: serial => addCard({serial}),
    deactivateStaff: () =>
      owner.patch(`/owner/staff/${staff.id}`, {active: false}),
    deactivateProgram: () =>
      owner.patch(`/owner/programs/${program.id}`, {active: false}),
    revoke: deviceId => owner.post(`/owner/devices/${deviceId}/revoke`),
  };
}
