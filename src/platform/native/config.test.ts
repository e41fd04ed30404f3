import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({ APP_VERSION: '1.2.0' }));

test('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://vigie.example/api/';

  expect(readConfig()).toEqual({ apiUrl: 'https://vigie.example/api', appVersion: '1.2.0' });
});

test('names a missing setting', () => {
  Config.API_URL = '';

  expect(readConfig).toThrow('API_URL is not set');
});
