import {
  hashPin,
  serialKey,
  type Branch,
  type Card,
  type Program,
  type Role,
  type StaffMember,
} from '@countermark/contract';

type Deactivatable<Subject> = Subject & {deactivatedAt: Date | null};
export type Employee = Deactivatable<StaffMember>;
type ProgramRecord = Deactivatable<Omit<Program, 'active'>>;

/** One business's records. It starts with an owner and a ten-stamp program. */
export class MemoryBusiness {
  readonly id: string;
  readonly login = {email: 'owner@example.com', password: 'kept in memory'};
  readonly staff: Employee[] = [];
  readonly branches: Branch[] = [];
  readonly programs: ProgramRecord[] = [];
  readonly owner: Employee;
  readonly program: ProgramRecord;

  private readonly cards = new Map<string, Card>();

  constructor(private readonly newId: () => string) {
    this.id = newId();
    this.owner = this.addPerson('Olive', 'owner', '135790');
    this.program = this.addProgram(10);
  }

  addPerson(displayName: string, role: Role, pin: string): Employee {
    const person = {
      id: this.newId(),
      displayName,
      role,
      // One round, because the simulation opens thousands of businesses.
      pinHash: hashPin(pin, new Uint8Array(16), 1),
      pinLength: pin.length,
      deactivatedAt: null,
    };
    this.staff.push(person);
    return person;
  }

  addBranch(name: string): Branch {
    const branch = {id: this.newId(), name};
    this.branches.push(branch);
    return branch;
  }

  addProgram(stampsRequired: number): ProgramRecord {
    const program = {
      id: this.newId(),
      name: `Card of ${stampsRequired}`,
      stampsRequired,
      rewardTitle: 'Free coffee',
      deactivatedAt: null,
    };
    this.programs.push(program);
    return program;
  }

  /** Returns the server's own record, which changes as events are applied. */
  addCard(serial: string, fields: Partial<Card> = {}): Card {
    const card = {
      id: this.newId(),
      serial,
      programId: this.program.id,
      customerFirstName: 'Ada',
      stampCount: 0,
      pendingRewards: 0,
      rewardsRedeemed: 0,
      version: 0,
      ...fields,
    };
    this.cards.set(serialKey(serial), card);
    return card;
  }

  card(serial: string): Card | undefined {
    return this.cards.get(serialKey(serial));
  }

  person(id: string | undefined): Employee | undefined {
    return this.staff.find(person => person.id === id);
  }
}
