import {pbkdf2Sync} from 'node:crypto';
import {
  ROLES,
  hashPin,
  pinMatches,
  pinSchema,
  roleAllows,
} from '@countermark/contract';

const SALT = new Uint8Array(16).fill(7);

test("a PIN's hash is standard PBKDF2-SHA256 of 2,000 rounds", () => {
  const hash = pbkdf2Sync('0123', SALT, 2000, 32, 'sha256').toString('hex');
  expect(hashPin('0123', SALT)).toBe(
    `pbkdf2-sha256$2000$${'07'.repeat(16)}$${hash}`,
  );
});

test('a PIN matches only itself, at the rounds its hash names', () => {
  const hash = hashPin('01234', SALT, 3);
  const tried = ['1234', '01234', '012340', '01235'];
  expect(tried.filter(pin => pinMatches(pin, hash))).toEqual(['01234']);
});

test('a PIN is 4 to 6 digits', () => {
  const typed = ['123', '0123', ' 123456 ', '1234567', '12a4', '12 34'];
  expect(typed.flatMap(pin => pinSchema.safeParse(pin).data ?? [])).toEqual([
    '0123',
    '123456',
  ]);
});

test.each([
  ['staff', ['staff']],
  ['manager', ['staff', 'manager']],
  ['owner', ['staff', 'manager', 'owner']],
])('the role %s may do the work of %j', (role, allowed) => {
  expect(ROLES.filter(needed => roleAllows(role, needed))).toEqual(allowed);
});
