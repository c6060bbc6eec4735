import {loginPage, type Trip} from '../memoryServer/MemoryNetwork';
import {refusal} from '../memoryServer/MemoryServer';
import type {Dice} from './Dice';
import type {DiskCall, DiskFault} from './phone/SimulatedDisk';

function eitherWay(dice: Dice): Trip['loses'] {
  return dice.pick(['request', 'reply'] as const);
}

export const NETWORK_FAULTS: Record<string, (dice: Dice) => Trip> = {
  'dropped request': () => ({loses: 'request'}),
  'lost reply': () => ({loses: 'reply'}),
  'slow reply': dice => ({backMs: dice.between(1000, 14_000)}),
  'reply after the timeout': dice => ({backMs: dice.between(15_000, 40_000)}),
  'request arriving after the timeout': dice => ({
    outMs: dice.between(15_000, 90_000),
  }),
  'Wi-Fi login page': dice => ({
    loses: 'request',
    instead: loginPage(dice.pick([200, 401, 403, 511])),
  }),
  '502 from a proxy': dice => ({
    loses: eitherWay(dice),
    instead: {status: 502, text: 'Bad Gateway'},
  }),
  '500 or 503 from the server': dice => ({
    loses: eitherWay(dice),
    instead: refusal(dice.pick(['internal', 'unavailable'] as const)),
  }),
  '429 from the server': () => ({
    loses: 'request',
    instead: refusal('too_many_requests'),
  }),
};

const READS: DiskCall['action'][] = ['read'];
const WRITES: DiskCall['action'][] = ['write', 'remove'];

export const DISK_FAULTS: Record<
  string,
  {fault: DiskFault; strikes: DiskCall['action'][]}
> = {
  'failed read': {fault: 'fails', strikes: READS},
  'failed write': {fault: 'fails', strikes: WRITES},
  'write that lands but reports failure': {
    fault: 'landsButFails',
    strikes: WRITES,
  },
  'kill before a storage call': {
    fault: 'killBefore',
    strikes: [...READS, ...WRITES],
  },
  'kill after a storage call': {
    fault: 'killAfter',
    strikes: [...READS, ...WRITES],
  },
};

/** These strike between two customers. */
export const MISHAPS = [
  'kill between customers',
  'clock jump',
  'spell offline',
  'lost keychain secret',
  'unreadable record',
  'event that breaks the server',
] as const;

export const FAULT_NAMES: readonly string[] = [
  ...Object.keys(NETWORK_FAULTS),
  ...Object.keys(DISK_FAULTS),
  ...MISHAPS,
];
