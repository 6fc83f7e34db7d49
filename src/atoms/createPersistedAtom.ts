import {type Getter, atom} from 'jotai';
import type {ZodType} from 'zod';

import type {KeyValueStore} from '@/services/KeyValueStore';

/** Set once, when the app creates its Jotai store. */
export const keyValueStoreAtom = atom<KeyValueStore | null>(null);

function getKeyValueStore(get: Getter): KeyValueStore {
  const store = get(keyValueStoreAtom);
  if (!store) {
    throw new Error('keyValueStoreAtom was read before it was set');
  }
  return store;
}

/** Creates an atom stored as JSON under `key`. A stored value that fails `schema` reads as `defaultValue`. */
export function createPersistedAtom<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: Value,
) {
  const writtenJsonAtom = atom<string | null>(null);

  return atom(
    (get): Value => {
      const json = get(writtenJsonAtom) ?? getKeyValueStore(get).getItem(key);
      return json === null
        ? defaultValue
        : schema.catch(defaultValue).parse(JSON.parse(json));
    },
    (get, set, value: Value) => {
      const json = JSON.stringify(value);
      getKeyValueStore(get).setItem(key, json);
      set(writtenJsonAtom, json);
    },
  );
}
