import {
  ApiError,
  serialKey,
  stampEventSchema,
  type EventResult,
  type StampEvent,
  type SubmittedEvent,
} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import type {DeviceCaller} from '../access/access';
import {CLOCK, type Clock} from '../clock';
import {
  findEvents,
  findKnownIds,
  lockCards,
  storeEventsAndCards,
} from './eventStatements';
import {Ledger, type LedgerRecords} from './Ledger';

const MOST_TRIES = 3;

/** Another request stored one of the ids first, without sharing a card lock with this one. */
class IdTakenError extends Error {}

async function lockAndRead(
  transaction: EntityManager,
  businessId: string,
  events: StampEvent[],
): Promise<LedgerRecords> {
  const cards = await lockCards(transaction, [
    businessId,
    events.map(event => serialKey(event.cardSerial)),
  ]);
  // Only after the lock: whoever held it may have stored these very ids.
  const ids = events.map(event => event.id);
  const knownIds = await findKnownIds(transaction, [
    businessId,
    ids,
    [...new Set(events.map(event => event.staffId))],
    [...new Set(events.flatMap(event => event.branchId ?? []))],
  ]);
  const stored = knownIds.some(({kind}) => kind === 'event')
    ? await findEvents(transaction, [businessId, ids])
    : [];
  return {knownIds, cards, events: stored};
}

async function store(
  transaction: EntityManager,
  {newEvents, changedCards}: Ledger,
): Promise<void> {
  if (newEvents.length === 0) {
    return;
  }
  const [outcome] = await storeEventsAndCards(transaction, [
    JSON.stringify(newEvents),
    JSON.stringify([...changedCards]),
    [...changedCards].map(card => card.id),
  ]);
  if (outcome?.inserted !== newEvents.length) {
    throw new IdTakenError();
  }
}

@Injectable()
export class EventsService {
  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Applies each event exactly once, in order, in one transaction. Returns a result for each. */
  async apply(
    device: DeviceCaller,
    submitted: SubmittedEvent[],
  ): Promise<EventResult[]> {
    const parsed = submitted.map(body => ({
      id: body.id,
      event: stampEventSchema.safeParse(body).data,
    }));
    const valid = parsed.flatMap(({event}) => event ?? []);

    for (let tries = 0; tries < MOST_TRIES; tries++) {
      try {
        return await this.db.transaction(async transaction => {
          const records = await lockAndRead(
            transaction,
            device.businessId,
            valid,
          );
          const ledger = new Ledger(device, this.clock.now(), records);
          const results = parsed.map(({id, event}) =>
            event ? ledger.enter(event) : ledger.refuse(id, 'invalid_event'),
          );
          await store(transaction, ledger);
          return results;
        });
      } catch (error) {
        if (!(error instanceof IdTakenError)) {
          throw error;
        }
      }
    }
    throw new ApiError(
      'unavailable',
      'The same events are arriving from elsewhere. Try again shortly.',
    );
  }
}
