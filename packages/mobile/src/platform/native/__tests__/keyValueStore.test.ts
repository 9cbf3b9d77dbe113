import { createKeyValueStore } from '../keyValueStore';

// Under Jest, react-native-mmkv keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

test('returns a stored value', () => {
  const store = createKeyValueStore();
  store.setItem('theme', 'dark');
  expect(store.getItem('theme')).toBe('dark');
});

test('returns null for a removed key', () => {
  const store = createKeyValueStore();
  store.setItem('theme', 'dark');
  store.removeItem('theme');
  expect(store.getItem('theme')).toBeNull();
});
