import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { AppRegistry, Linking, Platform } from 'react-native';
import type { AlertObstacle } from '../../../types/alert';
import type { Notifier, NotifierEvent } from '../../Notifier';
import { blockedChannelId, createChannelFor } from './channels';
import { alertIn, limits, toNotification, toTrigger } from './payloads';

/** Started by the Android receiver for zone and clock changes. */
const CLOCK_CHANGED_TASK = 'ClockChanged';

const isGranted = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Other events are dropped: every create emits one, and answering those would loop. */
const toNotifierEvent = ({ type, detail }: Event): NotifierEvent | null => {
  switch (type) {
    case EventType.DELIVERED:
      return detail.notification?.id
        ? { type: 'delivered', id: detail.notification.id }
        : null;
    case EventType.PRESS: {
      const alert = alertIn(detail.notification);
      return alert && { type: 'pressed', alert };
    }
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return { type: 'settingsChanged' };
    default:
      return null;
  }
};

const SETTINGS_PAGES: Record<AlertObstacle, () => Promise<void>> = {
  permission: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  channel: async () =>
    notifee.openNotificationSettings(await blockedChannelId()),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export const createNotifier = (): Notifier => {
  let hasExactAlarms = true;
  let openRequest: Promise<NotificationSettings> | null = null;

  return {
    limits,

    async schedule(id, alert) {
      await createChannelFor(alert);
      await notifee.createTriggerNotification(
        { ...toNotification(alert), id },
        toTrigger(alert, hasExactAlarms),
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),

    pending: async () =>
      (await notifee.getTriggerNotifications()).flatMap(({ notification }) =>
        notification.id
          ? { id: notification.id, alert: alertIn(notification) }
          : [],
      ),

    async present(alert) {
      await createChannelFor(alert);
      await notifee.displayNotification(toNotification(alert, true));
    },

    async requestPermission() {
      // On Android a second request leaves the first unanswered for good.
      openRequest ??= notifee.requestPermission().finally(() => {
        openRequest = null;
      });
      return isGranted(await openRequest) ? 'granted' : 'denied';
    },

    async obstacles() {
      const [settings, blockedChannel, isBatteryRestricted] = await Promise.all(
        [
          notifee.getNotificationSettings(),
          blockedChannelId(),
          notifee.isBatteryOptimizationEnabled(),
        ],
      );
      hasExactAlarms =
        settings.android.alarm !== AndroidNotificationSetting.DISABLED;
      const found: (AlertObstacle | false)[] = [
        !isGranted(settings) && 'permission',
        !hasExactAlarms && 'exactAlarms',
        blockedChannel !== undefined && 'channel',
        isBatteryRestricted && 'battery',
      ];
      return found.filter(obstacle => obstacle !== false);
    },

    openSettingsFor: obstacle => SETTINGS_PAGES[obstacle](),

    launchPress: async () =>
      alertIn((await notifee.getInitialNotification())?.notification),

    listen(listener) {
      const forward = async (event: Event): Promise<void> => {
        const ours = toNotifierEvent(event);
        if (ours) {
          await listener(ours);
        }
      };
      notifee.onForegroundEvent(forward);
      notifee.onBackgroundEvent(forward);
      AppRegistry.registerHeadlessTask(
        CLOCK_CHANGED_TASK,
        () => () => listener({ type: 'clockChanged' }),
      );
    },
  };
};
