import argon2 from 'argon2';

// OWASP's argon2id setting. The library's default takes 64 MiB for each sign-in under way.
const COST = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose an accented letter.
  return argon2.hash(password.normalize(), {type: argon2.argon2id, ...COST});
}

/** Takes as long without a hash as with one, so that timing does not show which accounts exist. */
export async function passwordMatches(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (!hash) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(hash, password.normalize());
}
