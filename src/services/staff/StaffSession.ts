import type {StaffMember} from '@countermark/contract';
import {Timer, type Clock} from '../clock';
import {Observable} from '../Observable';
import type {Directory} from '../pairing/Directory';

const IDLE_LIMIT_MS = 10 * 60_000;

/** Who is using the phone. It is never stored, so a restart opens the Staff Picker. */
export class StaffSession extends Observable {
  /** The owner has just proved who they are with their password. */
  isSettingUp = false;

  private staffId?: string;
  private lastActive = {now: 0, steady: 0};
  private readonly timer: Timer;

  constructor(
    private readonly directory: Directory,
    private readonly clock: Clock,
  ) {
    super();
    this.timer = new Timer(clock);
    directory.subscribe(() => (this.staff ? this.changed() : this.end()));
  }

  get staff(): StaffMember | undefined {
    return this.directory.staffMember(this.staffId);
  }

  begin(staffId: string, isSettingUp: boolean = false): void {
    this.staffId = staffId;
    this.isSettingUp = isSettingUp;
    this.restartIdleTime();
    this.changed();
  }

  end(): void {
    this.timer.cancel();
    this.staffId = undefined;
    this.isSettingUp = false;
    this.changed();
  }

  noteActivity(): void {
    this.endIfIdle();
    if (this.staffId) {
      this.restartIdleTime();
    }
  }

  /** Timers stop in the background, so timestamps decide. A clock set back could hide idle time. */
  endIfIdle(): void {
    const byClock = this.clock.now() - this.lastActive.now;
    const idle = Math.max(
      byClock,
      this.clock.steady() - this.lastActive.steady,
    );
    if (this.staffId && (byClock < 0 || idle >= IDLE_LIMIT_MS)) {
      this.end();
    }
  }

  private restartIdleTime(): void {
    this.lastActive = {now: this.clock.now(), steady: this.clock.steady()};
    this.timer.set(IDLE_LIMIT_MS, () => this.end());
  }
}
