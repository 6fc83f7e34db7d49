import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '../KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
  };
}
