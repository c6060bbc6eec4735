import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {z} from 'zod';

// Few enough for a cheap phone to unlock at once; see docs/security.md for what protects a PIN.
const PIN_ROUNDS = 2000;

export const pinSchema = z
  .string()
  .trim()
  .regex(/^\d{4,6}$/, 'A PIN is 4 to 6 digits.');

export function hashPin(
  pin: string,
  salt: Uint8Array,
  rounds: number = PIN_ROUNDS,
): string {
  const hash = pbkdf2(sha256, pin, salt, {c: rounds, dkLen: 32});
  return `pbkdf2-sha256$${rounds}$${bytesToHex(salt)}$${bytesToHex(hash)}`;
}

export function pinMatches(pin: string, pinHash: string): boolean {
  const [, rounds, salt = ''] = pinHash.split('$');
  return hashPin(pin, hexToBytes(salt), Number(rounds)) === pinHash;
}
