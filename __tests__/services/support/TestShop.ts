import {
  MEMORY_SERVER_URL,
  MemoryNetwork,
  type Trip,
} from '../../../dev/memoryServer/MemoryNetwork';
import {
  MemoryServer,
  type MemoryRequest,
} from '../../../dev/memoryServer/MemoryServer';
import {Dice} from '../../../dev/simulation/Dice';
import type {
  DiskCall,
  DiskFate,
} from '../../../dev/simulation/phone/SimulatedDisk';
import {SimulatedPhone} from '../../../dev/simulation/phone/SimulatedPhone';
import {VirtualTime} from '../../../dev/simulation/VirtualTime';
import type {EventDraft} from '../../../src/services/queue/EventIntent';
import {eventKey} from '../../../src/services/queue/eventRecords';
import {listQueue} from '../../../src/services/queue/queueReport';
import {encodeRecord} from '../../../src/services/storage/recordFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

// Some tests read 20,000 records, which a busy machine cannot do in Jest's usual 5 s.
jest.setTimeout(2 * MINUTE);

export const stamp = (cardSerial: string, delta = 1): EventDraft => ({
  cardSerial,
  type: 'stamp',
  delta,
});
export const takeBack = (cardSerial: string, amount = 1): EventDraft => ({
  cardSerial,
  type: 'correction',
  delta: -amount,
  reason: 'double tap',
});
export const reward = (cardSerial: string): EventDraft => ({
  cardSerial,
  type: 'reward_given',
  delta: 0,
});

export const carriesEvents = ({route}: MemoryRequest) =>
  route.startsWith('POST /events');

/** One phone and an in-memory server on virtual time. Ada's card is at 4/10 and Bo's at 0/10. */
export class TestShop {
  time = new VirtualTime();
  newId = new Dice(1).newId;
  server = new MemoryServer(this.time, this.newId);
  business = this.server.business;
  log = this.server.ledger.log;
  sam = this.business.addPerson('Sam', 'staff', '1234');
  ada = this.business.addCard('ADA', {stampCount: 4});
  bo = this.business.addCard('BO', {customerFirstName: 'Bo'});
  network = new MemoryNetwork(this.server, this.time);
  phone = new SimulatedPhone({
    clock: this.time,
    transport: this.network.adapter,
    newId: this.newId,
  });
  disk = this.phone.disk;

  requests: (MemoryRequest & {at: number})[] = [];
  diskCalls: DiskCall[] = [];
  planTrip: (request: MemoryRequest) => Trip = () => ({});
  planDisk: (call: DiskCall) => DiskFate = () => ({});

  /** Freshly installed and launched. */
  static async unpaired() {
    const shop = new TestShop();
    shop.network.plan = request => {
      shop.requests.push({...request, at: shop.time.steady()});
      return shop.planTrip(request);
    };
    shop.disk.plan = call => {
      shop.diskCalls.push(call);
      return shop.planDisk(call);
    };
    await shop.finish(shop.phone.launch());
    return shop;
  }

  /** Paired, with Sam signed in. */
  static async open() {
    const shop = await TestShop.unpaired();
    await shop.pair();
    shop.signIn();
    shop.requests = [];
    shop.diskCalls = [];
    return shop;
  }

  get counter() {
    return this.phone.counter;
  }

  get state() {
    return this.phone.pairing.state;
  }

  get list() {
    return listQueue(this.counter);
  }

  get sends() {
    return this.requests.filter(carriesEvents);
  }

  /** Waits for the work, and for whatever follows from it at once. */
  finish<Result>(work: Promise<Result>) {
    return this.time.until(work);
  }

  pair(confirmedDiscards?: number, typed = {}) {
    const request = {
      ...this.business.login,
      serverUrl: MEMORY_SERVER_URL,
      deviceName: 'Front till',
      ...typed,
    };
    return this.finish(this.phone.pairing.pair(request, confirmedDiscards));
  }

  signIn(person = this.sam) {
    this.counter.session.begin(person.id);
  }

  restart() {
    return this.finish(this.phone.launch());
  }

  scan(payload: string) {
    return this.finish(this.counter.cards.open(payload));
  }

  view(serial: string) {
    return this.counter.cards.view(serial);
  }

  stampsShown(serial: string) {
    return this.view(serial).details?.counts.stampCount;
  }

  /** One visit to a screen: one tap, then leave. */
  async give(draft: EventDraft) {
    const intent = this.counter.beginIntent();
    try {
      return await this.finish(intent.save(draft));
    } finally {
      await this.finish(intent.end());
    }
  }

  async giveOffline(...drafts: EventDraft[]) {
    this.goOffline();
    const events = [];
    for (const draft of drafts) {
      events.push(await this.give(draft));
    }
    return events;
  }

  goOffline() {
    this.planTrip = () => ({loses: 'request'});
    this.phone.reportConnection(false);
  }

  async reconnect(planTrip: typeof this.planTrip = () => ({})) {
    this.planTrip = planTrip;
    this.requests = [];
    this.phone.reportConnection(true);
    await this.time.pass();
  }

  /** Other requests go through. */
  spoilSends(trip: Trip) {
    this.planTrip = request => (carriesEvents(request) ? trip : {});
  }

  spoilStorage(faults: Partial<Record<DiskCall['action'], DiskFate['fault']>>) {
    this.planDisk = ({place, action}) =>
      place === 'storage' ? {fault: faults[action]} : {};
  }

  /** Strikes one storage or keychain call, counted from now. */
  spoilDiskCall(position: number, fault: DiskFate['fault']) {
    let calls = 0;
    this.planDisk = () => (calls++ === position ? {fault} : {});
  }

  mend() {
    this.planTrip = () => ({});
    this.planDisk = () => ({});
  }

  storedKeys(prefix = '') {
    return [...this.disk.records.keys()].filter(key => key.startsWith(prefix));
  }

  /** Restarts offline with that many single stamps waiting for Bo. */
  async restartWithBacklog(count: number) {
    for (let made = 0; made < count; made++) {
      const occurredAt = new Date(this.time.now() - count + made).toISOString();
      const event = {
        ...stamp('BO'),
        id: this.newId(),
        staffId: this.sam.id,
        occurredAt,
      };
      const record = encodeRecord({state: 'queued', event, staffName: 'Sam'});
      this.disk.records.set(eventKey(event.id), record);
    }
    this.goOffline();
    await this.restart();
    this.signIn();
  }
}
