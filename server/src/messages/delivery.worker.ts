import {Injectable} from '@nestjs/common';
import {LessThanOrEqual} from 'typeorm';
import {addMs, MINUTE_MS} from '../clock';
import {NotifierWorker, type Finished} from '../passes/NotifierWorker';
import type {PassNotifier, PassOutcome} from '../passes/PassNotifier';
import {DeliveryEntity} from './delivery.entity';

type DeliveryKey = Pick<DeliveryEntity, 'messageSeq' | 'cardId'>;
type ClaimedDelivery = DeliveryKey & {text: string};

// Newest message first, so that a small one does not wait behind 50,000 deliveries.
const CLAIM_DELIVERIES = `
  WITH picked AS MATERIALIZED (
    SELECT "messageSeq", "cardId" FROM deliveries WHERE status = 'reserved'
    ORDER BY "messageSeq" DESC LIMIT $2
    FOR NO KEY UPDATE SKIP LOCKED
  )
  UPDATE deliveries SET status = 'sending', "sentAt" = $1
  FROM picked
  WHERE (deliveries."messageSeq", deliveries."cardId") = (picked."messageSeq", picked."cardId")
  RETURNING picked.*, (SELECT text FROM messages WHERE seq = picked."messageSeq")`;

const RECORD_OUTCOMES = `
  WITH ended AS (
    UPDATE deliveries SET status = tried.outcome
    FROM unnest($2::uuid[], $3::text[]) AS tried("cardId", outcome)
    WHERE "messageSeq" = $1 AND deliveries."cardId" = tried."cardId" AND status = 'sending'
    RETURNING status
  )
  UPDATE messages SET
    "sentCount" = "sentCount" + (SELECT count(*) FROM ended WHERE status = 'sent'),
    "skippedCount" = "skippedCount" + (SELECT count(*) FROM ended WHERE status = 'skipped_rate'),
    "failedCount" = "failedCount" + (SELECT count(*) FROM ended WHERE status IN ('failed', 'unknown'))
  WHERE seq = $1`;

/** Sends each reserved delivery at most once: the claim is committed before the notifier is called. */
@Injectable()
export class DeliveryWorker extends NotifierWorker<ClaimedDelivery> {
  protected readonly callTimeoutMs = MINUTE_MS;

  protected async claim(limit: number): Promise<ClaimedDelivery[]> {
    await this.endAbandoned();
    const [claimed] = await this.db.query<[ClaimedDelivery[]]>(
      CLAIM_DELIVERIES,
      [this.clock.now(), limit],
    );
    return claimed;
  }

  protected call(
    notifier: PassNotifier,
    {cardId, text}: ClaimedDelivery,
  ): Promise<PassOutcome> {
    return notifier.notify(cardId, text);
  }

  protected async record(deliveries: Finished<DeliveryKey>[]): Promise<void> {
    for (const seq of new Set(deliveries.map(({messageSeq}) => messageSeq))) {
      const ofMessage = deliveries.filter(({messageSeq}) => messageSeq === seq);
      await this.db.query(RECORD_OUTCOMES, [
        seq,
        ofMessage.map(({cardId}) => cardId),
        ofMessage.map(({outcome}) => outcome),
      ]);
    }
  }

  /** Ends what a process claimed and never reported on. */
  private async endAbandoned(): Promise<void> {
    const abandoned = await this.db.findBy(DeliveryEntity, {
      status: 'sending',
      sentAt: LessThanOrEqual(addMs(this.clock.now(), -this.callTimeoutMs)),
    });
    await this.record(
      abandoned.map(delivery => ({...delivery, outcome: 'unknown'})),
    );
  }
}
