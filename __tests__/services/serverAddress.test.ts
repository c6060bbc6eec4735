import {serverAddressSchema} from '../../src/services/api/serverAddress';

const release = serverAddressSchema(false);
const complaintsAbout = (typed: string) =>
  release.safeParse(typed).error?.issues.map(({message}) => message);

test.each([
  ['stamps.example.com', 'https://stamps.example.com'],
  ['  HTTPS://Stamps.Example.com/ \n', 'https://stamps.example.com'],
  ['stamps.example.com:8443', 'https://stamps.example.com:8443'],
  ['https://example.com/Loyalty/api//', 'https://example.com/Loyalty/api'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
])('%j is read as %s', (typed, address) => {
  expect(release.parse(typed)).toBe(address);
});

test.each([
  '',
  'https://',
  'https:/example.com',
  'stamps example.com',
  'ftp://example.com',
  'owner@example.com',
  'https://user:secret@example.com',
  'https://example.com?table=4',
  'https://example.com/#top',
  'https://example.com:port',
  'https://example.com\\api',
])('%j is refused with an example', typed => {
  expect(complaintsAbout(typed)).toEqual([
    expect.stringContaining('like https://stamps.example.com'),
  ]);
});

test('plain HTTP is refused unless the host allows it', () => {
  const address = 'http://127.0.0.1:3000/api';
  expect(complaintsAbout(address.toUpperCase())).toEqual([
    expect.stringContaining('must start with https://'),
  ]);
  expect(serverAddressSchema(true).parse(address)).toBe(address);
});
