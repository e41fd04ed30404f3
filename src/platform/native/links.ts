import { Linking, Platform, Share } from 'react-native';
import type { LinkHandler } from '../links';

/** URLs come from editors' content, which must not reach other apps' schemes. */
const ALLOWED_URL_PATTERN = /^(tel|sms|https?):/i;

export function createLinkHandler(openNotificationSettings: () => Promise<void>): LinkHandler {
  return {
    async openUrl(url) {
      // canOpenURL needs each scheme declared in the native projects, whereas openURL rejects.
      return (
        ALLOWED_URL_PATTERN.test(url) &&
        Linking.openURL(url).then(
          () => true,
          () => false,
        )
      );
    },

    async share({ title, message }) {
      await Share.share({ title, message }, { subject: title });
    },

    openSystemSettings(page) {
      if (page === 'notifications') {
        return openNotificationSettings();
      }
      // iOS has no public link to Location Services.
      if (page === 'locationServices' && Platform.OS === 'android') {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      return Linking.openSettings();
    },

    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
