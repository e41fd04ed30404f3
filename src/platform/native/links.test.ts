import { Linking, Platform, Share } from 'react-native';
import { createLinkHandler } from './links';

const openNotificationSettings = jest.fn();
const links = createLinkHandler(openNotificationSettings);

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue();
});

test.each(['tel:112', 'sms:114', 'https://ville.example'])('opens %s', async url => {
  expect(await links.openUrl(url)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('refuses any other scheme', async () => {
  expect(await links.openUrl('otherapp://action')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('reports a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await links.openUrl('tel:112')).toBe(false);
});

test('uses the title as the subject of a shared text', async () => {
  const content = { title: 'Gas leak', message: 'Shelter indoors' };
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await links.share(content);

  expect(Share.share).toHaveBeenCalledWith(content, { subject: 'Gas leak' });
});

test.each([
  ['app', Linking.openSettings],
  ['notifications', openNotificationSettings],
  ['locationServices', Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })],
])('opens the %s settings', async (page, expectedFunction) => {
  await links.openSystemSettings(page);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('passes an incoming deep link to the listener', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'vigie://map' });

  expect(listener).toHaveBeenCalledWith('vigie://map');
});
