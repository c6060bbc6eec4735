import type {Clock} from '../../../src/services/clock';

/** One run of the app, and its clock. After a kill none of its timers fire and nothing it awaits returns. */
export class AppProcess implements Clock {
  isAlive = true;
  readonly killed: Promise<void>;

  private readonly cancels = new Set<() => void>();
  private announceKill?: () => void;

  constructor(
    private readonly trueClock: Clock,
    private readonly clockError: () => number,
  ) {
    this.killed = new Promise(resolve => (this.announceKill = resolve));
  }

  now(): number {
    return this.trueClock.now() + this.clockError();
  }

  steady(): number {
    return this.trueClock.steady();
  }

  after(ms: number, callback: () => void): () => void {
    if (!this.isAlive) {
      return () => {};
    }
    const cancel = (): void => {
      this.cancels.delete(cancel);
      stopTimer();
    };
    const stopTimer = this.trueClock.after(ms, () => {
      this.cancels.delete(cancel);
      callback();
    });
    this.cancels.add(cancel);
    return cancel;
  }

  /** Work outside the app, such as a request. A kill does not stop it, but nobody hears how it went. */
  call<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.isAlive) {
        work().then(
          result => this.isAlive && resolve(result),
          (error: unknown) => this.isAlive && reject(error),
        );
      }
    });
  }

  kill(): void {
    this.isAlive = false;
    this.cancels.forEach(cancel => cancel());
    this.announceKill?.();
  }
}
