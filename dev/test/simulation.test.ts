import {expect, test} from 'vitest';
import {FAULT_NAMES} from '../simulation/faults';
import {simulate, type Sabotage} from '../simulation/simulate';

test('200 shifts, with every kind of fault, lose nothing and double nothing', async () => {
  const {failures, totals} = await simulate(1, 200);

  expect(failures).toEqual([]);
  expect(FAULT_NAMES.filter(name => !totals.has(name))).toEqual([]);
  expect(totals.get('applied')).toBeGreaterThan(5000);
}, 600_000);

test('a seed replays exactly', async () => {
  expect(await simulate(7, 2)).toEqual(await simulate(7, 2));
});

function alterWrites(alter): Sabotage {
  return {
    alterHost(host) {
      const {storage} = host.platform;
      storage.setMany = alter(storage.setMany);
      return host;
    },
  };
}

const forgetfulServer: Sabotage = {
  alterServer({ledger}) {
    ledger.answers.get = () => undefined;
  },
};

const unawaitedWrites = alterWrites(setMany => async entries => {
  setMany(entries).catch(() => {});
});

const piecemealWrites = alterWrites(setMany => async entries => {
  for (const [key, text] of Object.entries(entries)) {
    await setMany({[key]: text});
  }
});

const reversedBatches: Sabotage = {
  alterHost: host => ({
    ...host,
    connectApi(connection) {
      const api = host.connectApi(connection);
      const {sendBatch} = api.events;
      api.events.sendBatch = async events => ({
        results: (await sendBatch(events.toReversed())).results.toReversed(),
      });
      return api;
    },
  }),
};

test.each([
  ['a server that forgets ids', 'doubled', forgetfulServer],
  ['a write that is not waited for', 'lost', unawaitedWrites],
  ['a batch sent backwards', 'order', reversedBatches],
  ['a card stored apart from its event', 'screen', piecemealWrites],
])('%s is caught as "%s"', async (_, violation, sabotage) => {
  const {failures} = await simulate(1, 10, sabotage);

  expect(failures.flatMap(({findings}) => findings)).toContainEqual(
    expect.objectContaining({violation}),
  );
});
