import type {StampEvent} from '@countermark/contract';
import type {Directory} from '../pairing/Directory';
import type {StaffSession} from '../staff/StaffSession';
import type {EventQueue} from './EventQueue';

export type EventDraft = Pick<
  StampEvent,
  'cardSerial' | 'type' | 'delta' | 'reason'
>;

/** One visit to a screen that can make an event. However often it is saved, it makes at most one. */
export class EventIntent {
  private saving?: Promise<StampEvent>;

  constructor(
    readonly id: string,
    private readonly queue: EventQueue,
    private readonly session: StaffSession,
    private readonly directory: Directory,
  ) {}

  save(draft: EventDraft): Promise<StampEvent> {
    this.saving ??= this.enqueue(draft).catch((error: unknown) => {
      this.saving = undefined;
      throw error;
    });
    return this.saving;
  }

  /** Call on leaving the screen, to remove anything that a failed save left on disk. */
  end(): Promise<void> {
    return this.queue.removeLeftovers();
  }

  private async enqueue(draft: EventDraft): Promise<StampEvent> {
    const {staff} = this.session;
    if (!staff) {
      throw new Error('Nobody is signed in.');
    }
    const {branchId} = this.directory.current.device;
    return this.queue.add(
      {...draft, id: this.id, staffId: staff.id, branchId},
      staff.displayName,
    );
  }
}
