import {setTimeout as sleep} from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {CLOCK, SECOND_MS, type Clock} from '../clock';
import {LOG, type Log} from '../log';
import {
  PASS_NOTIFIER,
  PASS_OUTCOMES,
  type PassNotifier,
  type PassOutcome,
} from './PassNotifier';
import {within} from './within';

const CALLS_AT_ONCE = 200;
const POLL_MS = 250;
// Calls that end close together are recorded, and replaced, in one round.
const GATHER_MS = 5;
const PAUSE_AFTER_ERROR_MS = SECOND_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;

/** `unknown`: the call threw, timed out or gave no valid answer. */
export type CallOutcome = PassOutcome | 'unknown';
export type Finished<Job> = Job & {outcome: CallOutcome};

/**
 * Takes jobs from PostgreSQL to the notifier and stores the outcomes. No connection or lock is held during a
 * call, and a slow call holds up no other. Without a notifier it claims nothing.
 */
@Injectable()
export abstract class NotifierWorker<Job extends {cardId: string}>
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  protected abstract readonly callTimeoutMs: number;
  private readonly calls = new Set<Promise<void>>();
  private readonly unrecorded: Finished<Job>[] = [];
  private running?: Promise<void>;
  private stopping = false;
  private endWait?: () => void;

  constructor(
    protected readonly db: EntityManager,
    @Inject(CLOCK) protected readonly clock: Clock,
    @Inject(PASS_NOTIFIER) private readonly notifier: PassNotifier | null,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Takes up to `limit` jobs away from every other process, and commits. */
  protected abstract claim(limit: number): Promise<Job[]>;

  protected abstract call(
    notifier: PassNotifier,
    job: Job,
  ): Promise<PassOutcome>;

  /** Called again with the same jobs if it fails, so it must be safe to repeat. */
  protected abstract record(jobs: Finished<Job>[]): Promise<void>;

  get isRunning(): boolean {
    return !!this.running && !this.stopping;
  }

  /** Starts the next round without waiting for the poll. */
  wake(): void {
    this.endWait?.();
  }

  onApplicationBootstrap(): void {
    if (this.notifier) {
      this.running = this.run(this.notifier);
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    this.wake();
    await this.running;
  }

  private async run(notifier: PassNotifier): Promise<void> {
    const poll = setInterval(() => this.wake(), POLL_MS);
    while (!this.stopping) {
      const woken = new Promise<void>(resolve => (this.endWait = resolve));
      try {
        await this.recordFinished();
        await this.startCalls(notifier);
      } catch (err) {
        this.log.error({err}, 'Background work failed and will be tried again');
        await sleep(PAUSE_AFTER_ERROR_MS);
      }
      await woken;
      await sleep(GATHER_MS);
    }
    clearInterval(poll);
    await within(SHUTDOWN_GRACE_MS, Promise.all(this.calls))
      .finally(() => this.recordFinished())
      .catch(err =>
        this.log.warn({err}, 'Stopped with notifier calls unrecorded'),
      );
  }

  private async recordFinished(): Promise<void> {
    const jobs = [...this.unrecorded];
    if (jobs.length > 0) {
      await this.record(jobs);
      this.unrecorded.splice(0, jobs.length);
    }
  }

  private async startCalls(notifier: PassNotifier): Promise<void> {
    for (const job of await this.claim(CALLS_AT_ONCE - this.calls.size)) {
      const call = this.outcomeOf(notifier, job).then(outcome => {
        this.calls.delete(call);
        this.unrecorded.push({...job, outcome});
        this.wake();
      });
      this.calls.add(call);
    }
  }

  private async outcomeOf(
    notifier: PassNotifier,
    job: Job,
  ): Promise<CallOutcome> {
    try {
      const outcome = await within(
        this.callTimeoutMs,
        this.call(notifier, job),
      );
      if (!PASS_OUTCOMES.includes(outcome)) {
        throw new Error(`It must resolve one of ${PASS_OUTCOMES.join(', ')}.`);
      }
      return outcome;
    } catch (err) {
      this.log.warn({err, cardId: job.cardId}, 'A notifier call failed');
      return 'unknown';
    }
  }
}
