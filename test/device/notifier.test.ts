import { aTask, aTimer, daily, WEEKDAYS } from '../support/builders';
import { PLATFORMS, World } from '../support/World';

/** The adapter on notifee's real JavaScript, validators included. Only its native half is replaced. */
const loadAdapter = platform => {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const tasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (tasks[name] = provide));

  const triggers = new Map();
  const channels = new Map();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const native = (NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: platform === 'android' ? 35 : undefined,
    addListener() {},
    removeListeners() {},
    createChannel: async channel => channels.set(channel.id, channel),
    getChannels: async () => [...channels.values()],
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    getTriggerNotifications: async () => [...triggers.values()],
    cancelTriggerNotification: async id => triggers.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => triggers.delete(id),
    getNotificationSettings: async () => settings,
    isBatteryOptimizationEnabled: jest.fn(async () => false),
    requestPermission: jest.fn(async () => settings),
    displayNotification: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    getInitialNotification: async () => triggers.get('0'),
  });
  const notifier =
    require('../../src/services/device/notifier/notifier').createNotifier();
  const arm = alerts =>
    Promise.all(
      alerts.map((alert, index) => notifier.schedule(String(index), alert)),
    );
  return {
    notifier,
    arm,
    native,
    triggers,
    channels,
    settings,
    tasks,
    DeviceEventEmitter,
  };
};

/** What the planner really asks for, on a day far enough ahead for notifee to accept. */
const plannedAlerts = async platform => {
  const world = await World.open({ platform, now: '2099-01-05T10:00:00.250Z' });
  await world.save(
    aTimer(
      'Daily',
      [{ durationSec: 60, tasks: [aTask({ trigger: 'start' })] }],
      daily('18:00'),
    ),
  );
  await world.save(
    aTimer(
      'Weekly',
      [7200],
      daily('07:00', { weekdays: WEEKDAYS, endTime: '08:00' }),
    ),
  );
  await world.start(
    aTimer('<b>Tea</b> & cake', [
      { durationSec: 30, sound: { endTone: 'gong' } },
      {
        durationSec: 30,
        sound: {
          endTone: 'chime',
          warningTone: 'pulse',
          warningLeadSec: 5,
          vibrate: false,
        },
      },
      {
        durationSec: 30,
        waitForTap: true,
        sound: { endTone: 'silent', vibrate: false },
      },
    ]),
  );
  return world.phone.state.pending
    .map(({ alert }) => alert)
    .sort((a, b) => a.at - b.at);
};

describe.each(PLATFORMS)('on %s', platform => {
  test("every planned alert passes notifee's validators, and reads back as it was", async () => {
    const alerts = await plannedAlerts(platform);
    const { notifier, arm } = loadAdapter(platform);
    await arm(alerts);
    expect(alerts).toHaveLength(notifier.limits.budget);
    expect(new Set(alerts.map(({ kind, repeat }) => repeat ?? kind))).toEqual(
      new Set(['daily', 'weekly', 'boundary', 'warning', 'halt']),
    );
    expect(await notifier.launchPress()).toEqual(alerts[0]);
    await notifier.cancel('0');
    expect((await notifier.pending()).map(({ alert }) => alert)).toEqual(
      alerts.slice(1),
    );
  });

  test('presses and deliveries reach the listener, and creations do not', async () => {
    const [alert] = await plannedAlerts(platform);
    const { notifier, arm, triggers, DeviceEventEmitter } =
      loadAdapter(platform);
    const { EventType } = require('@notifee/react-native');
    const events = [];
    notifier.listen(async event => events.push(event));
    await arm([alert]);
    for (const type of [
      EventType.TRIGGER_NOTIFICATION_CREATED,
      EventType.DELIVERED,
      EventType.PRESS,
    ]) {
      DeviceEventEmitter.emit('app.notifee.notification-event', {
        type,
        detail: triggers.get('0'),
      });
    }
    expect(events).toEqual([
      { type: 'delivered', id: '0' },
      { type: 'pressed', alert },
    ]);
  });

  test('overlapping permission requests share one prompt', async () => {
    const { notifier, native, settings } = loadAdapter(platform);
    settings.authorizationStatus = 0;
    expect(
      await Promise.all([
        notifier.requestPermission(),
        notifier.requestPermission(),
      ]),
    ).toEqual(['denied', 'denied']);
    expect(native.requestPermission).toHaveBeenCalledTimes(1);
    expect(await notifier.obstacles()).toEqual(['permission']);
  });
});

test('iOS gets whole seconds, a sound file, plain text and no foreground alert', async () => {
  const [alert] = await plannedAlerts('ios');
  const { notifier, arm, native, triggers } = loadAdapter('ios');
  await arm([alert]);
  const { notification, trigger } = triggers.get('0');
  expect(trigger.timestamp).toBe(alert.at + 750);
  expect(notification).toMatchObject({
    title: '<b>Tea</b> & cake',
    ios: { sound: 'gong.wav' },
  });
  expect(
    Object.values(notification.ios.foregroundPresentationOptions),
  ).not.toContain(true);
  await notifier.present(alert);
  expect(
    native.displayNotification.mock.calls[0][0].ios
      .foregroundPresentationOptions.banner,
  ).toBe(true);
});

test('Android gets alarm-clock triggers, escaped text and a channel for each tone', async () => {
  const alerts = await plannedAlerts('android');
  const { arm, triggers, channels } = loadAdapter('android');
  const { AlarmType } = require('@notifee/react-native');
  await arm(alerts);
  const sent = [...triggers.values()];
  const android = sent
    .slice(0, 5)
    .map(({ notification }) => notification.android);

  expect(
    android
      .map(({ channelId }) => channels.get(channelId))
      .map(({ sound, vibration }) => [sound, vibration]),
  ).toEqual([
    ['gong', true],
    ['pulse', false],
    ['chime', false],
    [undefined, false],
    ['rise', true],
  ]);
  expect(android.map(({ timeoutAfter }) => timeoutAfter > 0)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(sent[0].notification.title).toBe('&lt;b&gt;Tea&lt;/b&gt; &amp; cake');
  for (const { notification, trigger } of sent) {
    expect([
      trigger.alarmManager.type,
      notification.android.pressAction.id,
    ]).toEqual([AlarmType.SET_ALARM_CLOCK, 'default']);
  }
});

test('Android reports what hinders alerts, and falls back to inexact alarms', async () => {
  const [alert] = await plannedAlerts('android');
  const { notifier, arm, native, triggers, channels, settings } =
    loadAdapter('android');
  const { AlarmType } = require('@notifee/react-native');
  settings.android.alarm = 0;
  channels.set('bell', { id: 'bell', blocked: true });
  native.isBatteryOptimizationEnabled.mockResolvedValue(true);

  expect(await notifier.obstacles()).toEqual([
    'exactAlarms',
    'channel',
    'battery',
  ]);
  await arm([alert]);
  expect(triggers.get('0').trigger.alarmManager.type).toBe(
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
  await notifier.openSettingsFor('channel');
  expect(native.openNotificationSettings).toHaveBeenCalledWith('bell');
});

test("Android's headless tasks wait for the routine", async () => {
  const { notifier, tasks } = loadAdapter('android');
  const handled = [];
  notifier.listen(event =>
    new Promise(setImmediate).then(() => handled.push(event.type)),
  );
  await tasks.ClockChanged()();
  await tasks['app.notifee.notification-event']()({
    type: 3,
    detail: { notification: { id: 'a' } },
  });
  expect(handled).toEqual(['clockChanged', 'delivered']);
});
