import {listQueue} from '../../src/services/queue/queueReport';
import type {MemoryServer} from '../memoryServer/MemoryServer';
import type {PhoneParts} from './phone/SimulatedPhone';
import {Shop} from './Shop';
import type {Tally} from './Tally';
import {Till} from './Till';
import {Totals} from './Totals';

// Long enough for every fault that is under way to strike.
const LULL_MS = 2000;
// A request that was already doomed, then the minute until the next status check, and time to send.
const RECOVERY_MS = 100_000;

/** A deliberate defect, for showing that the checks can fail. */
export interface Sabotage {
  alterServer?(server: MemoryServer): void;
  alterHost?: PhoneParts['alterHost'];
}

interface SimulationReport {
  totals: Totals;
  failures: {seed: number; findings: Tally['findings']}[];
}

/** The ids under Needs attention. Anything else that is still on the phone is stuck. */
function inspectQueue({tally}: Shop, {phone, phoneNumber}: Till): string[] {
  const {status} = phone.counter.queue;
  const {waiting, needsAttention} = listQueue(phone.counter);
  if (status !== 'ready') {
    tally.report('stuck', `the queue of phone ${phoneNumber} is ${status}`);
  }
  for (const {id, state} of [...waiting, ...needsAttention]) {
    if (
      state === 'unreadable' ? !tally.damaged.has(id) : state !== 'rejected'
    ) {
      tally.report('stuck', `${id} is ${state} on phone ${phoneNumber}`);
    }
  }
  return needsAttention.map(({id}) => id);
}

async function runDay(shop: Shop, sabotage: Sabotage): Promise<void> {
  const {time, server, tally, totals} = shop;
  const tills = [1, 2, 3].map(
    phoneNumber => new Till(shop, phoneNumber, sabotage.alterHost),
  );
  const onEveryTill = (work: (till: Till) => Promise<void>): Promise<void[]> =>
    time.until(Promise.all(tills.map(work)));

  sabotage.alterServer?.(server);
  await onEveryTill(till => till.workShift());
  await time.pass(LULL_MS);
  await onEveryTill(till => till.getReady());
  await time.pass(RECOVERY_MS);
  tills.forEach(till => inspectQueue(shop, till));

  // Again after a restart, since only what is on disk counts as listed.
  await onEveryTill(async till => {
    till.phone.kill();
    await till.getReady();
    await till.phone.counter.queue.load();
  });
  tally.checkOutcome(new Set(tills.flatMap(till => inspectQueue(shop, till))));

  for (const {id, state} of server.ledger.log) {
    const {saved, wasRefused} = tally.attempts.get(id) ?? {};
    const doubt = wasRefused
      ? 'write and removal had failed'
      : 'save was cut short';
    totals.count(saved ? state : `sent after a restart, though its ${doubt}`);
  }
}

export async function simulate(
  firstSeed: number,
  seeds: number,
  sabotage: Sabotage = {},
): Promise<SimulationReport> {
  const report: SimulationReport = {totals: new Totals(), failures: []};
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    const shop = new Shop(seed, report.totals);
    await runDay(shop, sabotage).catch((error: Error) =>
      shop.tally.report('stuck', error.stack ?? error.message),
    );
    const {findings} = shop.tally;
    if (findings.length > 0) {
      report.failures.push({seed, findings});
    }
  }
  return report;
}
