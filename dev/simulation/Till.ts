import {delay} from '../../src/services/clock';
import {succeeds} from '../../src/utils/succeeds';
import {MEMORY_SERVER_URL, MemoryNetwork} from '../memoryServer/MemoryNetwork';
import {Cashier} from './Cashier';
import {Gremlin} from './Gremlin';
import {SimulatedPhone, type PhoneParts} from './phone/SimulatedPhone';
import type {Shop} from './Shop';

const CUSTOMERS = 15;

/** One phone through one shift: whatever befalls it, someone starts or pairs it again and carries on. */
export class Till {
  readonly phone: SimulatedPhone;

  private readonly network: MemoryNetwork;
  private cashier?: Cashier;

  constructor(
    private readonly shop: Shop,
    readonly phoneNumber: number,
    alterHost: PhoneParts['alterHost'],
  ) {
    this.network = new MemoryNetwork(shop.server, shop.time);
    this.phone = new SimulatedPhone({
      clock: shop.time,
      transport: this.network.adapter,
      newId: shop.dice.newId,
      alterHost,
    });
  }

  async workShift(): Promise<void> {
    const {dice, time} = this.shop;
    await this.getReady();
    const gremlin = new Gremlin(this.shop, this.phone);
    this.network.plan = request => gremlin.planTrip(request);
    this.phone.disk.plan = call => gremlin.planDiskCall(call);
    for (let served = 0; served < CUSTOMERS; served++) {
      gremlin.betweenCustomers();
      await this.unlessKilled(this.serveCustomer());
      await delay(time, dice.between(1, dice.pick([200, 3000, 20_000])));
    }
    gremlin.leave();
  }

  async getReady(): Promise<void> {
    const {phone} = this;
    if (!phone.app?.process.isAlive) {
      await phone.launch();
    }
    const pairing = phone.app?.pairing;
    if (pairing?.state.phase === 'start_failed') {
      await pairing.start();
    }
    if (pairing?.state.phase === 'setup') {
      await this.pair();
    }
  }

  private async serveCustomer(): Promise<void> {
    await this.getReady();
    if (this.shop.dice.chance(0.02)) {
      await this.pair();
    }
    const pairing = this.phone.app?.pairing;
    if (!pairing?.counter) {
      return;
    }
    const {counter} = pairing;
    if (this.cashier?.counter !== counter) {
      this.cashier = new Cashier(this.shop, this.phoneNumber, counter, pairing);
    }
    await this.cashier.serveCustomer();
  }

  private async pair(): Promise<void> {
    const pairing = this.phone.app?.pairing.pair({
      ...this.shop.server.business.login,
      serverUrl: MEMORY_SERVER_URL,
      deviceName: `Till ${this.phoneNumber}`,
    });
    if (pairing && (await succeeds(pairing))) {
      this.shop.totals.count('pairings');
    }
  }

  private async unlessKilled(work: Promise<void>): Promise<void> {
    await Promise.race([work, this.phone.app?.process.killed]);
  }
}
