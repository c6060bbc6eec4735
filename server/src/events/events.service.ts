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
import {batchByTurn} from '../batchByTurn';
import {CLOCK, type Clock} from '../clock';
import {isDatabaseOutage} from '../database/databaseErrors';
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

interface Submission {
  id: string;
  deviceId: string;
  /** Missing if it fails the schema. */
  event?: StampEvent;
}

function toSubmission(deviceId: string, body: SubmittedEvent): Submission {
  return {id: body.id, deviceId, event: stampEventSchema.safeParse(body).data};
}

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
  private readonly applyWithOthers = batchByTurn(
    (submissions: Submission[], businessId) =>
      this.apply(businessId, submissions),
  );

  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** A business's lone events that arrive together share a transaction. */
  async applyOne(
    {businessId, deviceId}: DeviceCaller,
    body: SubmittedEvent,
  ): Promise<EventResult> {
    const submission = toSubmission(deviceId, body);
    try {
      return await this.applyWithOthers(submission, businessId);
    } catch (error) {
      if (isDatabaseOutage(error)) {
        throw error;
      }
      // Another phone's event may be at fault, so this one gets a try of its own.
      const [result] = await this.apply(businessId, [submission]);
      return result!;
    }
  }

  applyBatch(
    {businessId, deviceId}: DeviceCaller,
    bodies: SubmittedEvent[],
  ): Promise<EventResult[]> {
    return this.apply(
      businessId,
      bodies.map(body => toSubmission(deviceId, body)),
    );
  }

  /** Applies each event exactly once, in order, in one transaction. Returns a result for each. */
  private async apply(
    businessId: string,
    submissions: Submission[],
  ): Promise<EventResult[]> {
    const valid = submissions.flatMap(({event}) => event ?? []);

    for (let tries = 0; tries < MOST_TRIES; tries++) {
      try {
        return await this.db.transaction(async transaction => {
          const records = await lockAndRead(transaction, businessId, valid);
          const ledger = new Ledger(businessId, this.clock.now(), records);
          const results = submissions.map(({id, deviceId, event}) =>
            event
              ? ledger.enter(event, deviceId)
              : ledger.refuse(id, 'invalid_event'),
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
