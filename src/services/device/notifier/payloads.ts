import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { MINUTE } from '../../../constants/time';
import { deliveryTime, PHONE_LIMITS } from '../../../core/alerts/phoneLimits';
import { alertSchema } from '../../../core/alerts/schema';
import { parsed } from '../../../core/validation';
import type { Alert } from '../../../types/alert';
import { channelIdFor } from './channels';

const FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

export const limits = PHONE_LIMITS[Platform.OS === 'ios' ? 'ios' : 'android'];

/** Android reads a notification's text as HTML. */
const escapeHtml = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Android drops new notifications once too many show, so the passing ones clear themselves. */
const isPassing = ({ kind, task, lastArmed }: Alert): boolean =>
  (kind === 'boundary' || kind === 'warning') && !task && !lastArmed;

const forAndroid = (alert: Alert): Notification => ({
  title: escapeHtml(alert.title),
  body: escapeHtml(alert.body),
  android: {
    channelId: channelIdFor(alert),
    smallIcon: 'ic_notification',
    color: alert.color,
    category: AndroidCategory.ALARM,
    pressAction: { id: 'default' },
    showTimestamp: true,
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(alert.body) },
    // Android 7 has no channels and reads these two here.
    importance: AndroidImportance.HIGH,
    ...(alert.tone !== 'silent' && { sound: alert.tone }),
    ...(isPassing(alert) && { timeoutAfter: MINUTE }),
  },
});

const forIos = (
  { title, body, tone, timerId }: Alert,
  overApp: boolean,
): Notification => ({
  title,
  body,
  ios: {
    threadId: timerId,
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: overApp,
      list: overApp,
      sound: overApp,
    },
    ...(tone !== 'silent' && { sound: `${tone}.wav` }),
  },
});

export const toNotification = (
  alert: Alert,
  overApp = false,
): Notification => ({
  ...(Platform.OS === 'ios' ? forIos(alert, overApp) : forAndroid(alert)),
  data: { alert: JSON.stringify(alert) },
});

export const toTrigger = (
  { at, repeat }: Alert,
  isExact: boolean,
): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: deliveryTime(at, limits),
  // Without exact-alarm access, an exact trigger is accepted and never rings.
  alarmManager: {
    type: isExact
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
  ...(repeat && { repeatFrequency: FREQUENCIES[repeat] }),
});

const carriedAlertSchema = v.pipe(v.string(), v.parseJson(), alertSchema);

export const alertIn = (notification: Notification | undefined): Alert | null =>
  parsed(carriedAlertSchema, notification?.data?.alert) ?? null;
