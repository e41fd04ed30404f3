import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { registerApp } from './src/registerApp';

registerApp(createNativePlatform());
