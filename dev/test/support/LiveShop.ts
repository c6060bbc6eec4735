import {randomUUID} from 'node:crypto';
import type {Card, LoginRequest} from '@countermark/contract';
import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {runToEnd} from '../../../server/test/support/serverProcess';
import {connectHttpApi} from '../../../src/services/api/httpClient';
import {systemClock} from '../../../src/services/clock';
import type {EventDraft} from '../../../src/services/queue/EventIntent';
import {Dashboard} from '../../api/Dashboard';
import {SimulatedPhone} from '../../simulation/phone/SimulatedPhone';

export const CARD_SIZE = 10;

/** Unlike axios's default under Node, it ignores proxy settings. */
export const loopback: AxiosAdapter = axios.getAdapter('fetch');

/** A new business on a running server, for phones with the app's real services. */
export class LiveShop {
  private readonly dashboard: Dashboard;
  private readonly phones: SimulatedPhone[] = [];

  private constructor(
    readonly serverUrl: string,
    private readonly login: LoginRequest,
  ) {
    const {auth} = connectHttpApi({serverUrl}, loopback);
    this.dashboard = new Dashboard(
      serverUrl,
      async () => (await auth.login(login)).token,
    );
  }

  static async open(
    serverUrl: string,
    databaseUrl: string,
    adminEntry: string,
  ): Promise<LiveShop> {
    const command = `business create --name Café --timezone UTC --owner-name Olive --owner-email ${randomUUID()}@example.com --json`;
    const {code, stdout, stderr} = await runToEnd(
      [adminEntry, ...command.split(' ')],
      {
        DATABASE_URL: databaseUrl,
      },
    );
    if (code !== 0) {
      throw new Error(stderr);
    }
    const {email, password} = JSON.parse(stdout) as LoginRequest;
    return new LiveShop(serverUrl, {email, password});
  }

  async issueCards(count: number): Promise<Card[]> {
    const {id: programId} = await this.dashboard.addProgram({
      name: 'Coffee',
      stampsRequired: CARD_SIZE,
      rewardTitle: 'Free coffee',
    });
    return this.dashboard.issueCards(
      Array(count).fill({programId, customerFirstName: 'Ada'}),
    );
  }

  readCard(id: string): Promise<Card> {
    return this.dashboard.ownerCall('GET', `/owner/cards/${id}`);
  }

  switchPhonesOff(): void {
    this.phones.forEach(phone => phone.kill());
  }

  /** A paired phone that has saved these while offline. It uses `transport` once it is told it is connected. */
  async phoneWithBacklog(
    drafts: EventDraft[],
    transport: AxiosAdapter,
  ): Promise<SimulatedPhone> {
    let route = loopback;
    const phone = new SimulatedPhone({
      clock: systemClock,
      newId: randomUUID,
      transport: config => route(config),
    });
    this.phones.push(phone);
    await phone.launch();
    await phone.pairing.pair({
      ...this.login,
      serverUrl: this.serverUrl,
      deviceName: 'Till',
    });
    await phone.counter.syncNow();

    route = config =>
      phone.saysConnected
        ? transport(config)
        : Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK));
    phone.reportConnection(false);
    for (const draft of drafts) {
      await phone.counter.beginIntent().save(draft);
    }
    return phone;
  }
}
