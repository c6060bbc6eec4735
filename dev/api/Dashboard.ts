import {
  hasErrorCode,
  type Branch,
  type Card,
  type DeviceCredentials,
  type Page,
  type Program,
} from '@countermark/contract';
import {
  MAX_NEW_CARDS,
  type DeviceRecord,
  type NewCard,
  type NewCardsReply,
  type NewProgram,
  type NewStaff,
  type StaffRecord,
} from '@countermark/contract/owner';
import {inChunks} from './inChunks';
import {request, type Method} from './request';
import {ScriptedPhone} from './ScriptedPhone';

export type Person = NewStaff & {id: string};

/** Does over the /owner API what a web dashboard would. */
export class Dashboard {
  private token?: string;

  constructor(
    private readonly apiUrl: string,
    private readonly signIn: () => Promise<string>,
  ) {}

  async ownerCall<Reply>(
    method: Method,
    path: string,
    body?: unknown,
  ): Promise<Reply> {
    const hadToken = this.token !== undefined;
    this.token ??= await this.signIn();
    try {
      return await request(method, this.apiUrl + path, body, {
        authorization: `Bearer ${this.token}`,
      });
    } catch (error) {
      if (!hadToken || !hasErrorCode(error, 'invalid_credentials')) {
        throw error;
      }
      // Tokens expire, and a password reset ends them.
      this.token = undefined;
      return this.ownerCall(method, path, body);
    }
  }

  async listAll<Item>(path: string): Promise<Item[]> {
    let page = await this.ownerCall<Page<Item>>('GET', path);
    const {items} = page;
    while (page.nextCursor) {
      const query = new URLSearchParams({cursor: page.nextCursor});
      page = await this.ownerCall('GET', `${path}?${query}`);
      items.push(...page.items);
    }
    return items;
  }

  addBranch(name: string): Promise<Branch> {
    return this.ownerCall('POST', '/owner/branches', {name});
  }

  addProgram(program: NewProgram): Promise<Program> {
    return this.ownerCall('POST', '/owner/programs', program);
  }

  async addPerson(person: NewStaff): Promise<Person> {
    const {id} = await this.ownerCall<StaffRecord>(
      'POST',
      '/owner/staff',
      person,
    );
    return {...person, id};
  }

  issueCards(newCards: NewCard[]): Promise<Card[]> {
    return inChunks(newCards, MAX_NEW_CARDS, async cards => {
      const reply = await this.ownerCall<NewCardsReply>(
        'POST',
        '/owner/cards',
        {
          cards,
        },
      );
      return reply.cards;
    });
  }

  phones(): Promise<DeviceRecord[]> {
    return this.listAll('/owner/devices');
  }

  async pairPhone(name: string): Promise<ScriptedPhone> {
    const credentials = await this.ownerCall<DeviceCredentials>(
      'POST',
      '/devices',
      {
        name,
      },
    );
    return new ScriptedPhone(this.apiUrl, credentials);
  }

  async revokePhone(deviceId: string): Promise<void> {
    const id = encodeURIComponent(deviceId);
    await this.ownerCall('POST', `/owner/devices/${id}/revoke`);
  }
}
