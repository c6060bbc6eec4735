import {createHash, randomBytes, randomInt} from 'node:crypto';

const DIGITS = '0123456789';
// Without 0, 1, I, L, O and U, which people misread.
const READABLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function randomText(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

export function randomDigits(length: number): string {
  return randomText(DIGITS, length);
}

/** For what a person may have to type. */
export function randomReadable(length: number): string {
  return randomText(READABLE, length);
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Enough for a random token. What a person chooses or types takes `hashPassword`. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
