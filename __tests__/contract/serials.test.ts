import {serialKey, serialSchema} from '@countermark/contract';
import fc from 'fast-check';

const keyOf = (payload: string) => serialKey(serialSchema.parse(payload));

test('padding and letter case never change which card a serial names', () => {
  const serials = fc.stringMatching(/^[!-~éÉñÑαΑςσΣжЖ]{1,40}$/);
  const padding = fc.stringMatching(/^[ \t\r\n]{0,3}$/);
  fc.assert(
    fc.property(serials, padding, padding, (serial, before, after) => {
      expect(keyOf(before + serial.toLowerCase() + after)).toBe(keyOf(serial));
      expect(keyOf(before + serial.toUpperCase() + after)).toBe(keyOf(serial));
    }),
    {seed: 1},
  );
});

test('leading zeros and inner spaces count', () => {
  expect(new Set(['417', '00417', '00 417'].map(keyOf)).size).toBe(3);
});

test.each([
  ['256 characters', true, 'x'.repeat(256)],
  ['256 emoji', true, '🥐'.repeat(256)],
  ['257 characters', false, 'x'.repeat(257)],
  ['only spaces', false, '   '],
  ['two lines', false, 'AB\n12'],
  ['a control character', false, 'AB\u001d12'],
])('a payload of %s is a serial: %s', (_, isSerial, payload) => {
  expect(serialSchema.safeParse(payload).success).toBe(isSerial);
});
