export interface Clock {
  /** The phone's date and time in ms. People can set it, so it can jump. */
  now(): number;
  /** Ms from an arbitrary start; never jumps. */
  steady(): number;
  /** Returns the way to cancel. */
  after(ms: number, callback: () => void): () => void;
}

declare const performance: {now(): number};

export const systemClock: Clock = {
  now: () => Date.now(),
  steady: () => performance.now(),
  after(ms, callback) {
    const timeout = setTimeout(callback, ms);
    return () => clearTimeout(timeout);
  },
};

export function delay(clock: Clock, ms: number): Promise<void> {
  return new Promise(resolve => clock.after(ms, resolve));
}

/** At most one pending callback: setting it again replaces the last. */
export class Timer {
  private cancelPending?: () => void;

  constructor(private readonly clock: Clock) {}

  set(ms: number, callback: () => void): void {
    this.cancel();
    this.cancelPending = this.clock.after(ms, callback);
  }

  cancel(): void {
    this.cancelPending?.();
  }
}
