import notifee, { AndroidImportance } from '@notifee/react-native';
import { TONES } from '../../../constants/tones';
import type { Alert } from '../../../types/alert';

export const channelIdFor = ({ tone, vibrate }: Alert): string =>
  vibrate ? `${tone}-vibrate` : tone;

/** An Android channel's sound and vibration are fixed, so each pair has its own. */
export const createChannelFor = (alert: Alert): Promise<string> =>
  notifee.createChannel({
    id: channelIdFor(alert),
    name: TONES[alert.tone].label + (alert.vibrate ? ' with vibration' : ''),
    importance: AndroidImportance.HIGH,
    vibration: alert.vibrate,
    ...(alert.tone !== 'silent' && { sound: alert.tone }),
  });

export const blockedChannelId = async (): Promise<string | undefined> =>
  (await notifee.getChannels()).find(({ blocked }) => blocked)?.id;
