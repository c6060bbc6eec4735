import {expect, test} from 'vitest';
import {verifyPassword} from '../src/auth/passwords';

// Output of the `argon2` package, version 0.45.3. Existing databases contain its hashes.
const STORED_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$1MSW0gEUG1wA9BLxIiuG2g$OXwLyc7h8WaWbNxfqrv0e4af1etvfkmqGR/s2XPsPVg';

test('a hash from an existing database accepts its password', async () => {
  expect(await verifyPassword('pässword 🥐', STORED_HASH)).toBe(true);
});
