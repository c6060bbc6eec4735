import {
  CARD_HISTORY_LENGTH,
  isSameEvent,
  judgeEvent,
  stampEventSchema,
  type Card,
  type EventResult,
  type LoggedEvent,
  type StampEvent,
  type SubmittedEvent,
} from '@countermark/contract';
import type {Clock} from '../../src/services/clock';
import type {MemoryBusiness} from './MemoryBusiness';

/** Applies each event id once, by the shared rules. */
export class MemoryLedger {
  /** Every event that was judged, in that order. */
  readonly log: LoggedEvent[] = [];
  readonly answers = new Map<
    string,
    {event: StampEvent; result: EventResult}
  >();

  constructor(
    private readonly business: MemoryBusiness,
    private readonly clock: Clock,
  ) {}

  submit(submitted: SubmittedEvent, deviceId: string): EventResult {
    const {id} = submitted;
    const receivedAt = new Date(this.clock.now()).toISOString();
    const event = stampEventSchema.safeParse(submitted).data;
    const known = this.answers.get(id);
    if (!event || (known && !isSameEvent(known.event, event))) {
      const rejectCode = event ? 'id_conflict' : 'invalid_event';
      return {id, state: 'rejected', rejectCode, receivedAt};
    }
    const result = known?.result ?? this.judge(event, deviceId, receivedAt);
    this.answers.set(id, {event, result});
    return result;
  }

  historyOf(card: Card): LoggedEvent[] {
    return this.log
      .filter(
        ({state, cardSerial}) =>
          state === 'applied' && this.business.card(cardSerial) === card,
      )
      .slice(-CARD_HISTORY_LENGTH)
      .reverse();
  }

  private judge(
    event: StampEvent,
    deviceId: string,
    receivedAt: string,
  ): EventResult {
    const {business} = this;
    const card = business.card(event.cardSerial);
    const program = business.programs.find(({id}) => id === card?.programId);
    const staff = business.person(event.staffId);
    const verdict = judgeEvent(event, {
      card: card && program && {counts: card, program},
      staff,
      branchExists: business.branches.some(({id}) => id === event.branchId),
    });
    if (card && verdict.applied) {
      Object.assign(card, verdict.counts, {version: card.version + 1});
    }
    const state = verdict.applied ? 'applied' : 'rejected';
    const rejectCode = verdict.applied ? undefined : verdict.rejectCode;
    this.log.push({
      ...event,
      reason: event.reason ?? null,
      branchId: event.branchId ?? null,
      staffName: staff?.displayName ?? null,
      deviceId,
      state,
      rejectCode: rejectCode ?? null,
    });
    const cardAfter = card && {...card};
    return {id: event.id, state, rejectCode, receivedAt, card: cardAfter};
  }
}
