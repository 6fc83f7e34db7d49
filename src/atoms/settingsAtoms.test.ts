import {createStore} from 'jotai';

import {createMemoryKeyValueStore} from '../../dev/testing/memoryKeyValueStore';
import {keyValueStoreAtom} from './createPersistedAtom';
import {angleFormatAtom, decimalsAtom} from './settingsAtoms';

function launchStore(keyValueStore) {
  const store = createStore();
  store.set(keyValueStoreAtom, keyValueStore);
  return store;
}

test('decimals default to 3', () => {
  expect(launchStore(createMemoryKeyValueStore()).get(decimalsAtom)).toBe(3);
});

test('a setting is read back at the next launch', () => {
  const keyValueStore = createMemoryKeyValueStore();

  launchStore(keyValueStore).set(decimalsAtom, 0);

  expect(launchStore(keyValueStore).get(decimalsAtom)).toBe(0);
});

test('a stored value outside the range reads as the default', () => {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.setItem('settings.decimals', '9');

  expect(launchStore(keyValueStore).get(decimalsAtom)).toBe(3);
});

test('the angle format stored by version 1.0.0 is read', () => {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.setItem('settings.angleFormat', '"decimal"');

  expect(launchStore(keyValueStore).get(angleFormatAtom)).toBe('decimal');
});
