import {createKeyValueStore} from './keyValueStore';

// Under Jest, react-native-mmkv uses its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));

test('a stored value is read back', () => {
  const store = createKeyValueStore();

  store.setItem('settings.decimals', '4');

  expect(store.getItem('settings.decimals')).toBe('4');
});

test('a missing key reads as null', () => {
  expect(createKeyValueStore().getItem('missing')).toBeNull();
});
