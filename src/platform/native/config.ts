import Config from 'react-native-config';
import type { AppConfig } from '../config';

function readSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set. Copy .env.example to .env, then rebuild the app.`);
  }
  return value;
}

export function readConfig(): AppConfig {
  return {
    apiUrl: readSetting('API_URL').replace(/\/+$/, ''),
    appVersion: readSetting('APP_VERSION'),
  };
}
