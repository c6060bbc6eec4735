import type {Card} from '@countermark/contract';
import type {Employee} from '../memoryServer/MemoryBusiness';
import {MemoryServer} from '../memoryServer/MemoryServer';
import {Dice} from './Dice';
import {Tally} from './Tally';
import type {Totals} from './Totals';
import {VirtualTime} from './VirtualTime';

export const TEAM_PIN = '1234';
// Few, so that the phones keep meeting on the same card.
const SERIALS = ['00417', 'AB12CD', 'HTTPS://PASS.EXAMPLE/C?N=7'];

/** What the phones of one run share. */
export class Shop {
  readonly time = new VirtualTime();
  readonly dice: Dice;
  readonly server: MemoryServer;
  readonly team: Employee[];
  readonly cards: Card[];
  readonly tally: Tally;

  constructor(seed: number, readonly totals: Totals) {
    const dice = new Dice(seed);
    const server = new MemoryServer(this.time, dice.newId);
    const {business, ledger} = server;
    const {id, stampsRequired} = business.addProgram(dice.pick([2, 5, 10, 50]));

    this.dice = dice;
    this.server = server;
    this.team = ['Sam', 'Noor'].map(name =>
      business.addPerson(name, 'staff', TEAM_PIN),
    );
    this.cards = SERIALS.map(serial =>
      business.addCard(serial, {
        programId: id,
        stampCount: dice.between(0, stampsRequired - 1),
        pendingRewards: dice.between(0, 1),
      }),
    );
    this.tally = new Tally(this.cards, stampsRequired, ledger.log);
  }
}
