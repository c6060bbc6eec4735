import {NativeModules} from 'react-native';

const rows = new Map();

function asSqlVariables(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

const nativeStorage = {
  getKeys: async () => [...rows.keys()],
  getValues: jest.fn(async (_, keys) =>
    asSqlVariables(keys).map(key => ({key, value: rows.get(key) ?? null})),
  ),
  setValues: jest.fn(async (_, entries) =>
    entries.forEach(({key, value}) => rows.set(key, value)),
  ),
  removeValues: async (_, keys) =>
    asSqlVariables(keys).forEach(key => rows.delete(key)),
};
NativeModules.RNAsyncStorage = nativeStorage;

const {storage} = require('../../src/platform/native/storage');

beforeEach(() => rows.clear());

test('entries are written in one call, and a missing key reads as null', async () => {
  await storage.setMany({a: '1', b: '2'});
  expect(nativeStorage.setValues).toHaveBeenCalledTimes(1);
  expect(await storage.getMany(['a', 'b', 'c'])).toEqual({
    a: '1',
    b: '2',
    c: null,
  });
});

test('more keys than SQLite takes at once are all read and removed', async () => {
  for (let index = 0; index < 2001; index += 1) {
    rows.set(`event:${index}`, String(index));
  }
  const keys = await storage.getAllKeys();
  expect(await storage.getMany(keys)).toEqual(Object.fromEntries(rows));
  await storage.removeMany(keys);
  expect(rows.size).toBe(0);
});

test('a failed read rejects, and is never an empty result', async () => {
  nativeStorage.getValues.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(storage.getMany(['a'])).rejects.toThrow('disk I/O error');
});
