import type {
  Branch,
  Card,
  LoggedEvent,
  LoginReply,
  LoginRequest,
  Program,
} from '@countermark/contract';
import {Dashboard, type Person} from '../../dev/api/Dashboard';
import {request} from '../../dev/api/request';
import type {ScriptedPhone} from '../../dev/api/ScriptedPhone';
import type {Stack} from './stack';

const TWO_DAYS_MS = 48 * 3_600_000;

interface CardSpec {
  name?: string;
  stamps?: number;
  rewards?: number;
  hasPass?: boolean;
  program?: Program;
  serial?: string;
}

/** A small business that belongs to one test. */
export class TestBusiness extends Dashboard {
  readonly name = 'Corner Café';
  id!: string;
  owner!: Person;
  manager!: Person;
  staff!: Person;
  branches!: [Branch, Branch];
  program!: Program;
  private backOffice!: ScriptedPhone;

  static async open(stack: Stack, timezone: string): Promise<TestBusiness> {
    const business = new TestBusiness(stack, timezone, {
      email: `olive-${crypto.randomUUID().slice(0, 8)}@corner.example`,
      password: crypto.randomUUID(),
    });
    await business.setUp();
    return business;
  }

  private constructor(
    private readonly stack: Stack,
    readonly timezone: string,
    readonly login: LoginRequest,
  ) {
    super(stack.apiUrl, async () => {
      const url = `${stack.apiUrl}/auth/login`;
      return (await request<LoginReply>('POST', url, login)).token;
    });
  }

  async addCard(spec: CardSpec = {}): Promise<Card> {
    const [card] = await this.addCards([spec]);
    return card!;
  }

  /** Their stamps are dated two days back, so they do not count toward Today. */
  async addCards(specs: CardSpec[]): Promise<Card[]> {
    const cards = await this.issueCards(
      specs.map(({name = 'Maya', hasPass = true, program, serial}) => ({
        serial,
        programId: (program ?? this.program).id,
        customerFirstName: name,
        passPushToken: hasPass ? crypto.randomUUID() : undefined,
      })),
    );
    const now = await this.stack.now();
    const stamp = {
      type: 'stamp' as const,
      staffId: this.staff.id,
      occurredAt: new Date(now.getTime() - TWO_DAYS_MS).toISOString(),
    };
    const results = await this.backOffice.record(
      specs.flatMap(({stamps = 0, rewards = 0, program = this.program}, at) =>
        [...Array(rewards).fill(program.stampsRequired), stamps]
          .filter(delta => delta > 0)
          .map(delta => ({...stamp, delta, cardSerial: cards[at]!.serial})),
      ),
    );
    const stamped = new Map(results.map(({card}) => [card!.id, card!]));
    return cards.map(card => stamped.get(card.id) ?? card);
  }

  readCard({id}: Card) {
    return this.ownerCall<Card>('GET', `/owner/cards/${id}`);
  }

  /** Newest first, without the stamps that `addCards` gave. */
  async events() {
    const events = await this.listAll<LoggedEvent>('/owner/events');
    return events.filter(({deviceId}) => !this.isBackOffice(deviceId));
  }

  override async phones() {
    return (await super.phones()).filter(({id}) => !this.isBackOffice(id));
  }

  async revokePhones() {
    for (const {id, status} of await this.phones()) {
      if (status === 'active') {
        await this.revokePhone(id);
      }
    }
  }

  async deactivate({id}: Person) {
    await this.ownerCall('PATCH', `/owner/staff/${id}`, {active: false});
  }

  async deactivateProgram({id}: Program) {
    await this.ownerCall('PATCH', `/owner/programs/${id}`, {active: false});
  }

  /** As the manager, from another device. */
  sendMessage(cards: Card[], text: string) {
    const cardIds = cards.map(({id}) => id);
    return this.backOffice.sendMessage(this.manager.id, cardIds, text);
  }

  /** What the notifier was asked to do for this card, oldest first. */
  passCalls({id}: Card) {
    return this.stack.inside.readPassCalls(id);
  }

  /** The owner's mail, oldest first. */
  mail() {
    return this.stack.inside.readMail(this.login.email);
  }

  private isBackOffice(deviceId: string) {
    return deviceId === this.backOffice.credentials.deviceId;
  }

  private async setUp() {
    const owner = {displayName: 'Olive', role: 'owner', pin: '135790'} as const;
    const {businessId, staffId} = await this.stack.inside.createBusiness({
      name: this.name,
      timezone: this.timezone,
      ownerName: owner.displayName,
      ownerEmail: this.login.email,
      password: this.login.password,
      pin: owner.pin,
    });
    this.id = businessId;
    this.owner = {...owner, id: staffId};
    this.backOffice = await this.pairPhone('Back office');
    [this.manager, this.staff, this.program, ...this.branches] =
      await Promise.all([
        this.addPerson({displayName: 'Marco', role: 'manager', pin: '24680'}),
        this.addPerson({displayName: 'Sam', role: 'staff', pin: '1234'}),
        this.addProgram({
          name: 'Coffee card',
          stampsRequired: 10,
          rewardTitle: 'Free coffee',
        }),
        this.addBranch('High Street'),
        this.addBranch('Station'),
      ]);
  }
}
