import {hash, verify} from '@node-rs/argon2';

// OWASP's parameters for argon2id, which is the library's default algorithm.
const HASH_OPTIONS = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose an accented letter.
  return hash(password.normalize(), HASH_OPTIONS);
}

/** Takes as long without a hash as with one, so that timing does not show which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize());
}
