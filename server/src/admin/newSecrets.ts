import {randomDigits, randomReadable} from '../secrets';

export function newPin(): string {
  return randomDigits(6);
}

/** About 98 bits, in groups that are easy to type on a phone. */
export function newPassword(): string {
  return Array.from({length: 4}, () => randomReadable(5))
    .join('-')
    .toLowerCase();
}

/** On stderr, so that the output of --json stays JSON. */
export function warnShownOnce(secrets: string): void {
  console.error(`Shown only once: note the ${secrets} now.`);
}
