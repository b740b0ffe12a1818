import { Linking, Platform } from 'react-native';
import type { Links } from '../Services';

// iOS asks before it dials, and can report Cancel as a failure to open.
const wasCallDeclined = async (url: string) =>
  Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);

export const links: Links = {
  smsBodySeparator: Platform.OS === 'ios' ? '&' : '?',

  open: async url => {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await wasCallDeclined(url))) {
        throw error;
      }
    }
  },

  openAppSettings: () => Linking.openSettings(),
};
