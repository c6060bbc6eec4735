import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../Platform';

// Each key is an SQL variable, and SQLite before Android 12 takes only 999.
const KEYS_PER_CALL = 500;

const database = createAsyncStorage('countermark');

function* inBatches(keys: string[]): Generator<string[]> {
  for (let start = 0; start < keys.length; start += KEYS_PER_CALL) {
    yield keys.slice(start, start + KEYS_PER_CALL);
  }
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of inBatches(keys)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    for (const batch of inBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
