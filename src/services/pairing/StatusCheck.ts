import {z} from 'zod';
import {succeeds} from '../../utils/succeeds';
import type {ServerLink} from '../api/ServerLink';
import {Timer, type Clock} from '../clock';
import {Observable} from '../Observable';
import {readableOrNull} from '../storage/recordFormat';
import type {RecordStore} from '../storage/RecordStore';
import type {Directory} from './Directory';

const INTERVAL_MS = 60_000;
const LAST_SYNC_KEY = 'lastSync';
const lastSyncSchema = z.object({at: z.number()});

/** Asks every minute whether the phone is still welcome, and refreshes the directory. */
export class StatusCheck extends Observable {
  lastSyncAt?: number;

  private readonly timer: Timer;
  private running?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly link: ServerLink,
    private readonly directory: Directory,
    private readonly store: RecordStore,
    private readonly clock: Clock,
    private readonly onServerAnswered: () => void,
  ) {
    super();
    this.timer = new Timer(clock);
    this.scheduleNext();
    void succeeds(this.recallLastSync());
  }

  run(): Promise<void> {
    if (this.isStopped) {
      return Promise.resolve();
    }
    this.running ??= this.check().finally(() => {
      this.running = undefined;
    });
    return this.running;
  }

  stop(): void {
    this.isStopped = true;
    this.timer.cancel();
  }

  private scheduleNext(): void {
    this.timer.set(INTERVAL_MS, () => {
      this.scheduleNext();
      void succeeds(this.run());
    });
  }

  private async check(): Promise<void> {
    await this.link.request(api => api.device.status());
    this.onServerAnswered();
    await this.directory.refresh();
    this.lastSyncAt = this.clock.now();
    this.changed();
    await succeeds(this.store.write({[LAST_SYNC_KEY]: {at: this.lastSyncAt}}));
  }

  private async recallLastSync(): Promise<void> {
    const stored = await this.store.read(lastSyncSchema, LAST_SYNC_KEY);
    this.lastSyncAt ??= readableOrNull(stored)?.at;
    this.changed();
  }
}
