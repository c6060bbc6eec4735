import {setImmediate as endOfTurn} from 'node:timers/promises';

interface Batch<Input, Output> {
  inputs: Input[];
  outputs: Promise<Output[]>;
}

/**
 * Hands the calls made in one turn of the event loop to `run` together, a batch for each key. `run` returns an
 * output for each input, in order. Nothing waits for a batch to fill: calls share one only when the server is busy.
 */
export function batchByTurn<Input, Output>(
  run: (inputs: Input[], key: string) => Promise<Output[]>,
): (input: Input, key?: string) => Promise<Output> {
  const open = new Map<string, Batch<Input, Output>>();

  function start(key: string): Batch<Input, Output> {
    const inputs: Input[] = [];
    const outputs = endOfTurn().then(() => {
      open.delete(key);
      return run(inputs, key);
    });
    open.set(key, {inputs, outputs});
    return {inputs, outputs};
  }

  return async (input, key = '') => {
    const {inputs, outputs} = open.get(key) ?? start(key);
    const index = inputs.push(input) - 1;
    return (await outputs)[index]!;
  };
}
