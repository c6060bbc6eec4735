import {FAULT_NAMES} from './faults';
import {readOptions} from './readOptions';
import {simulate} from './simulate';
import type {Totals} from './Totals';

function print(title: string, names: readonly string[], totals: Totals): void {
  console.log(title);
  for (const name of names) {
    const total = (totals.get(name) ?? 0).toLocaleString('en');
    console.log(`${total.padStart(12)}  ${name}`);
  }
}

const {seeds, 'first-seed': firstSeed} = readOptions({
  seeds: 300,
  'first-seed': 1,
});
const {totals, failures} = await simulate(firstSeed, seeds);

const work = [...totals.keys()].filter(name => !FAULT_NAMES.includes(name));
print('Work', work.sort(), totals);
print('Faults', FAULT_NAMES, totals);
for (const {seed, findings} of failures) {
  console.error(
    `Seed ${seed} failed. Replay: npm run simulate -- --seeds 1 --first-seed ${seed}`,
  );
  const lines = findings.map(
    ({violation, detail}) => `  ${violation}: ${detail}`,
  );
  new Set(lines).forEach(line => console.error(line));
}
console.log(
  `Seeds: ${seeds - failures.length} passed, ${failures.length} failed`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
