import {hasErrorCode, serialKey, serialSchema} from '@countermark/contract';
import {succeeds} from '../../utils/succeeds';
import type {ServerLink} from '../api/ServerLink';
import {delay, type Clock} from '../clock';
import {Observable} from '../Observable';
import type {Directory} from '../pairing/Directory';
import type {EventQueue} from '../queue/EventQueue';
import type {CardCache} from './CardCache';
import {buildCardView, type CardView} from './cardView';

const UNCACHED_WAIT_MS = 1500;

/** How asking the server about the open card went. */
type LookupStatus = 'checking' | 'fresh' | 'unconfirmed' | 'foreign';

/** Turns a scanned or typed code into a card without making the customer wait for the network. */
export class CardLookup extends Observable {
  private latest?: {card: string; check: LookupStatus};

  constructor(
    private readonly cache: CardCache,
    private readonly queue: EventQueue,
    private readonly directory: Directory,
    private readonly link: ServerLink,
    private readonly clock: Clock,
  ) {
    super();
    queue.subscribe(() => this.changed());
    directory.subscribe(() => this.changed());
  }

  /** Resolves with the serial to show, or null when the code is not a card from this business. */
  async open(payload: string): Promise<string | null> {
    const serial = serialSchema.safeParse(payload).data;
    if (serial === undefined) {
      return null;
    }
    await succeeds(this.cache.load([serial]));
    this.cache.markSeen(serial);
    const checking = this.check(serial);
    if (!this.cache.peek(serial) && this.link.isOnline) {
      await Promise.race([checking, delay(this.clock, UNCACHED_WAIT_MS)]);
    }
    return this.checkOf(serial) === 'foreign' ? null : serial;
  }

  /** Right only once the queue is ready. */
  view(serial: string): CardView {
    return buildCardView(
      serial,
      this.cache.peek(serial),
      this.queue.waiting.forCard(serial),
      this.directory.current.programs,
    );
  }

  checkOf(serial: string): LookupStatus {
    return this.latest?.card === serialKey(serial)
      ? this.latest.check
      : 'unconfirmed';
  }

  async cachedName(serial: string): Promise<string | undefined> {
    await succeeds(this.cache.load([serial]));
    return this.cache.peek(serial)?.card.customerFirstName;
  }

  private async check(serial: string): Promise<void> {
    this.latest = {card: serialKey(serial), check: 'checking'};
    const lookup = this.latest;
    lookup.check = await this.askServer(serial);
    this.changed();
  }

  private async askServer(serial: string): Promise<LookupStatus> {
    try {
      await this.queue.load();
      const isFresh = await this.cache.refresh(serial, () =>
        this.link.request(api => api.cards.find(serial)),
      );
      if (isFresh && !this.view(serial).details) {
        // The card's program is newer than the last sync.
        await this.directory.refresh();
      }
      return isFresh ? 'fresh' : 'unconfirmed';
    } catch (error) {
      return hasErrorCode(error, 'unknown_card') ? 'foreign' : 'unconfirmed';
    }
  }
}
