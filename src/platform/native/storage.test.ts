import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('reads the database of existing installations', async () => {
  await createAsyncStorage('vigie').setItem('reports', '[]');

  expect(await createStorage().getItem('reports')).toBe('[]');
});
