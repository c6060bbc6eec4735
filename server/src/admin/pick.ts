import {SetupError} from '../config/SetupError';

interface Named {
  id: string;
  name: string;
  email?: string | null;
}

const LOOSELY = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

function matching<Item extends Named>(items: Item[], typed: string): Item[] {
  return items.filter(({id, name, email}) =>
    [id, name, email].some(key => key && LOOSELY.compare(key, typed) === 0),
  );
}

function choices(items: Named[]): string {
  return items.map(({id, name}) => `\n  ${id}  ${name}`).join('');
}

/**
 * The one item with this id, name or e-mail, whatever its letter case, accents, spaces and punctuation.
 * With nothing typed, the only item. It never guesses between two.
 */
export function pick<Item extends Named>(
  noun: string,
  items: Item[],
  typed: string | undefined,
): Item {
  const matches = typed === undefined ? items : matching(items, typed);
  const [match] = matches;
  if (items.length === 0) {
    throw new SetupError(`There is no ${noun} yet.`);
  }
  if (!match) {
    throw new SetupError(
      `No ${noun} matches "${typed}". Choose from:${choices(items)}`,
    );
  }
  if (matches.length > 1) {
    const remedy =
      typed === undefined ? `Name one with --${noun}` : 'Use its id';
    throw new SetupError(
      `More than one ${noun} fits. ${remedy}:${choices(matches)}`,
    );
  }
  return match;
}
