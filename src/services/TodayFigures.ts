import {todayStatsSchema} from '@countermark/contract';
import {z} from 'zod';
import {succeeds} from '../utils/succeeds';
import type {ServerLink} from './api/ServerLink';
import type {Clock} from './clock';
import {Observable} from './Observable';
import {readableOrNull} from './storage/recordFormat';
import type {RecordStore} from './storage/RecordStore';

const FIGURES_KEY = 'today';
const figuresSchema = todayStatsSchema.extend({fetchedAt: z.number()});
type CachedStats = z.infer<typeof figuresSchema>;

/** The day's totals, with the last ones kept for when the phone is offline. */
export class TodayFigures extends Observable {
  latest?: CachedStats;

  constructor(
    private readonly link: ServerLink,
    private readonly store: RecordStore,
    private readonly clock: Clock,
  ) {
    super();
  }

  async refresh(): Promise<void> {
    if (!this.latest) {
      await succeeds(this.recall());
    }
    const stats = await this.link.request(api => api.stats.today());
    this.latest = {...stats, fetchedAt: this.clock.now()};
    this.changed();
    await succeeds(this.store.write({[FIGURES_KEY]: this.latest}));
  }

  private async recall(): Promise<void> {
    const stored = await this.store.read(figuresSchema, FIGURES_KEY);
    this.latest ??= readableOrNull(stored) ?? undefined;
    this.changed();
  }
}
