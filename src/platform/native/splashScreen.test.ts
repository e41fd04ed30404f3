import BootSplash from 'react-native-bootsplash';
import { hideSplashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', () => {
  hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
