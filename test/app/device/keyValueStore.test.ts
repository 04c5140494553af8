import '../../support/native/mockLibraries';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openKeyValueStore } from '../../../services/device/keyValueStore';

const SQLITE_MAX_VARIABLES = 999;
const KEYS = Array.from({ length: 2000 }, (_, index) => `key-${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

function enforceVariableLimit(storage, methodName) {
  const originalMethod = storage[methodName].bind(storage);
  storage[methodName] = async keys => {
    if (keys.length > SQLITE_MAX_VARIABLES) {
      throw new Error(`Too many SQL variables: ${keys.length}`);
    }
    return originalMethod(keys);
  };
}

// The library's Jest mock returns the same instance for the same name.
enforceVariableLimit(createAsyncStorage('test'), 'getMany');
enforceVariableLimit(createAsyncStorage('test'), 'removeMany');
const store = openKeyValueStore('test');

beforeEach(() => store.setMany(ENTRIES));

it('reads more keys than one SQLite query allows', async () => {
  expect(await store.getMany(KEYS)).toEqual(ENTRIES);
});

it('removes more keys than one SQLite query allows', async () => {
  await store.removeMany(KEYS);

  expect(await store.getAllKeys()).toEqual([]);
});
