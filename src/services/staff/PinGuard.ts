import {pinMatches, type StaffMember} from '@countermark/contract';
import {z} from 'zod';
import {succeeds} from '../../utils/succeeds';
import type {Clock} from '../clock';
import {Observable} from '../Observable';
import {readableOrNull} from '../storage/recordFormat';
import type {RecordStore} from '../storage/RecordStore';

const MAX_TRIES = 5;
const LOCKOUT_MS = 5 * 60_000;
const TRIES_KEY = 'pinTries';

const triesSchema = z.record(
  z.string(),
  z.object({wrong: z.int(), lockedUntil: z.number().optional()}),
);
export type PinTries = z.infer<typeof triesSchema>;

export async function readPinTries(store: RecordStore): Promise<PinTries> {
  return readableOrNull(await store.read(triesSchema, TRIES_KEY)) ?? {};
}

/** Checks PINs on the phone, so unlocking works offline, and locks out guessing. */
export class PinGuard extends Observable {
  constructor(
    private readonly tries: PinTries,
    private readonly store: RecordStore,
    private readonly clock: Clock,
  ) {
    super();
  }

  triesLeft(staffId: string): number {
    return MAX_TRIES - (this.tries[staffId]?.wrong ?? 0);
  }

  lockoutLeftMs(staffId: string): number {
    const tries = this.tries[staffId];
    if (tries?.lockedUntil === undefined) {
      return 0;
    }
    const now = this.clock.now();
    if (tries.lockedUntil > now + LOCKOUT_MS) {
      // The clock was set back, which must not lock anyone out for hours.
      tries.lockedUntil = now + LOCKOUT_MS;
      void this.save();
    }
    return Math.max(tries.lockedUntil - now, 0);
  }

  async accepts({id, pinHash}: StaffMember, pin: string): Promise<boolean> {
    if (this.lockoutLeftMs(id) > 0) {
      return false;
    }
    if (pinMatches(pin, pinHash)) {
      if (this.tries[id]) {
        delete this.tries[id];
        void this.save();
      }
      return true;
    }
    const wrong = (this.tries[id]?.wrong ?? 0) + 1;
    this.tries[id] =
      wrong < MAX_TRIES
        ? {wrong}
        : {wrong: 0, lockedUntil: this.clock.now() + LOCKOUT_MS};
    // Stored before it is shown, so killing the app does not buy a free guess.
    await this.save();
    this.changed();
    return false;
  }

  private save(): Promise<boolean> {
    return succeeds(this.store.write({[TRIES_KEY]: this.tries}));
  }
}
