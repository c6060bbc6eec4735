import FakeTimers from '@sinonjs/fake-timers';
import type {Clock} from '../../src/services/clock';

const START = Date.parse('2027-01-07T09:00:00Z');
const LONGEST_WAIT_MS = 6 * 60 * 60_000;

/** A clock that moves only when told to, letting every promise settle between two timers. */
export class VirtualTime implements Clock {
  private readonly timers = FakeTimers.createClock(START);

  now(): number {
    return this.timers.now;
  }

  steady(): number {
    return this.timers.now - START;
  }

  after(ms: number, callback: () => void): () => void {
    const timer = this.timers.setTimeout(callback, ms);
    return () => this.timers.clearTimeout(timer);
  }

  async pass(ms: number = 0): Promise<void> {
    await this.timers.tickAsync(ms);
  }

  /** Lets time pass until the work is done. */
  async until<Result>(work: Promise<Result>): Promise<Result> {
    const deadline = this.now() + LONGEST_WAIT_MS;
    let isDone = false;
    void Promise.allSettled([work]).then(() => (isDone = true));
    await this.pass();
    while (!isDone) {
      if (this.now() > deadline || this.timers.countTimers() === 0) {
        throw new Error('The work never finished.');
      }
      await this.timers.nextAsync();
    }
    return work;
  }
}
