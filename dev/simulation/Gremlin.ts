import {eventKey} from '../../src/services/queue/eventRecords';
import type {Trip} from '../memoryServer/MemoryNetwork';
import {refusal, type MemoryRequest} from '../memoryServer/MemoryServer';
import {DISK_FAULTS, FAULT_NAMES, MISHAPS, NETWORK_FAULTS} from './faults';
import type {DiskCall, DiskFate} from './phone/SimulatedDisk';
import type {SimulatedPhone} from './phone/SimulatedPhone';
import type {Shop} from './Shop';

const CLOCK_JUMPS_MS = [1000, 3_600_000, 30 * 86_400_000];

/** Brings faults on one phone. Each gremlin favours its own mix, so that rare pairs of faults meet. */
export class Gremlin {
  private readonly appetites: Map<string, number>;
  private isOffline = false;
  private fatalEventId?: string;

  constructor(
    private readonly shop: Shop,
    private readonly phone: SimulatedPhone,
  ) {
    this.appetites = new Map(
      FAULT_NAMES.map(name => [name, shop.dice.pick([0, 0, 1, 1, 4])]),
    );
  }

  /** The phone is not told, so it has to find out by itself. */
  leave(): void {
    this.appetites.clear();
    this.isOffline = false;
    this.fatalEventId = undefined;
  }

  planTrip({body = {}}: MemoryRequest): Trip {
    const {dice} = this.shop;
    const usual = {outMs: dice.between(5, 300), backMs: dice.between(5, 300)};
    if (this.isOffline) {
      return {loses: 'request'};
    }
    if (this.fatalEventId && JSON.stringify(body).includes(this.fatalEventId)) {
      return {...usual, loses: 'request', instead: refusal('internal')};
    }
    const [, spoil] =
      Object.entries(NETWORK_FAULTS).find(([name]) =>
        this.strikes(name, 0.03),
      ) ?? [];
    return {...usual, ...spoil?.(dice)};
  }

  planDiskCall({action}: DiskCall): DiskFate {
    const {dice} = this.shop;
    const [, chosen] =
      Object.entries(DISK_FAULTS).find(
        ([name, {fault, strikes}]) =>
          strikes.includes(action) &&
          this.strikes(name, fault.startsWith('kill') ? 0.008 : 0.05),
      ) ?? [];
    const longestMs = dice.pick([0, 0, 20, 600]);
    return {
      beforeMs: dice.between(0, longestMs),
      afterMs: dice.between(0, longestMs),
      fault: chosen?.fault,
    };
  }

  betweenCustomers(): void {
    const {dice, tally} = this.shop;
    const {phone} = this;
    const happens = (mishap: (typeof MISHAPS)[number], rate: number): boolean =>
      this.strikes(mishap, rate);

    if (this.isOffline ? dice.chance(0.2) : happens('spell offline', 0.1)) {
      this.isOffline = !this.isOffline;
      // The system does not always notice.
      if (dice.chance(0.8)) {
        phone.reportConnection(!this.isOffline);
      }
    }
    if (happens('clock jump', 0.08)) {
      phone.clockErrorMs += dice.pick([-1, 1]) * dice.pick(CLOCK_JUMPS_MS);
    }
    if (happens('kill between customers', 0.05)) {
      phone.kill();
    }
    if (happens('lost keychain secret', 0.01)) {
      phone.kill();
      phone.disk.secret = null;
    }
    const id = phone.app?.pairing.counter?.queue.waiting.oldest?.event.id;
    if (id && happens('event that breaks the server', 0.08)) {
      this.fatalEventId = id;
    }
    if (id && happens('unreadable record', 0.01)) {
      phone.kill();
      phone.disk.records.set(eventKey(id), '{"v":1,"da');
      tally.damaged.add(id);
    }
  }

  private strikes(fault: string, rate: number): boolean {
    const appetite = this.appetites.get(fault);
    const doesStrike = !!appetite && this.shop.dice.chance(rate * appetite);
    if (doesStrike) {
      this.shop.totals.count(fault);
    }
    return doesStrike;
  }
}
