// The entry point of debug builds.
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import { registerApp } from '../../src/registerApp';
import { FakePushGateway } from '../FakePushGateway';
import pushScript from '../pushScript.json';
import settings from './settings.json';

const platform = createNativePlatform();
if (settings.useFakePushGateway) {
  platform.createPushGateway = () => new FakePushGateway(pushScript);
}
registerApp(platform);
