import {parseArgs} from 'node:util';

/** Reads `--name N` for each default. On anything else it says what is wrong and exits. */
export function readOptions<Name extends string>(
  defaults: Record<Name, number>,
): Record<Name, number> {
  const names = Object.keys(defaults) as Name[];
  const numbers = {...defaults};
  try {
    const {values} = parseArgs({
      options: Object.fromEntries(names.map(name => [name, {type: 'string'}])),
    });
    for (const [name, text] of Object.entries(values)) {
      if (!/^\d{1,9}$/.test(String(text))) {
        throw new Error(`--${name} takes a whole number of up to 9 digits.`);
      }
      numbers[name as Name] = Number(text);
    }
    return numbers;
  } catch (error) {
    const usage = names.map(name => `--${name} N (default ${defaults[name]})`);
    console.error(`${(error as Error).message}\nOptions: ${usage.join(', ')}`);
    return process.exit(2);
  }
}
