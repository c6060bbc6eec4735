import {computeBackoffMs} from '@countermark/contract';
import {Injectable} from '@nestjs/common';
import {NO_WAIT, PASS_IS_DUE} from '../cards/card.entity';
import {addMs, SECOND_MS} from '../clock';
import {NotifierWorker, type Finished} from './NotifierWorker';
import type {PassNotifier, PassOutcome} from './PassNotifier';
import {passText, type PassProgress} from './passText';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;
const LEASE_MS = 30 * SECOND_MS;

interface LeasedPass extends PassProgress {
  cardId: string;
  version: number;
  passVersion: number;
  passFailures: number;
  leasedUntil: Date;
}

const LEASE_DUE_PASSES = `
  UPDATE cards SET "passNotBefore" = $2
  FROM programs
  WHERE programs.id = cards."programId" AND cards.id = ANY(ARRAY(
    SELECT id FROM cards
    WHERE ${PASS_IS_DUE} AND "passNotBefore" <= $1
    ORDER BY "passNotBefore" LIMIT $3
    FOR NO KEY UPDATE SKIP LOCKED))
  RETURNING cards.id AS "cardId", version, "passVersion", "passFailures", "passNotBefore" AS "leasedUntil",
            "stampCount", "pendingRewards", "stampsRequired", "rewardTitle"`;

// A lease that has passed to another process is left alone.
const END_LEASES = `
  UPDATE cards
  SET "passVersion" = ended."passVersion", "passFailures" = ended."passFailures",
      "passNotBefore" = ended."passNotBefore"
  FROM json_to_recordset($2) AS ended(
    "cardId" uuid, "leasedUntil" timestamptz, "passVersion" int, "passFailures" int, "passNotBefore" timestamptz)
  WHERE cards.id = ended."cardId" AND cards."passNotBefore" = ended."leasedUntil"
    AND cards.id = ANY(ARRAY(SELECT id FROM cards WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE))`;

/** Brings each pass up to its card's version, apart from the request that changed the card. */
@Injectable()
export class PassUpdateWorker extends NotifierWorker<LeasedPass> {
  protected readonly callTimeoutMs = CALL_TIMEOUT_MS;

  protected async claim(limit: number): Promise<LeasedPass[]> {
    const now = this.clock.now();
    const [leased] = await this.db.query<[LeasedPass[]]>(LEASE_DUE_PASSES, [
      now,
      addMs(now, LEASE_MS),
      limit,
    ]);
    return leased;
  }

  protected call(
    notifier: PassNotifier,
    pass: LeasedPass,
  ): Promise<PassOutcome> {
    return notifier.updatePass(pass.cardId, passText(pass));
  }

  protected async record(passes: Finished<LeasedPass>[]): Promise<void> {
    const now = this.clock.now();
    const ended = passes.map(pass => {
      const sent = pass.outcome === 'sent';
      const failureCount = pass.passFailures + 1;
      return {
        cardId: pass.cardId,
        leasedUntil: pass.leasedUntil,
        // The version that was read: a stamp given during the call leaves the pass due.
        passVersion: sent ? pass.version : pass.passVersion,
        passFailures: sent ? 0 : failureCount,
        passNotBefore: sent
          ? NO_WAIT
          : addMs(now, computeBackoffMs(failureCount)),
      };
    });
    await this.db.query(END_LEASES, [
      passes.map(pass => pass.cardId),
      JSON.stringify(ended),
    ]);
  }
}
