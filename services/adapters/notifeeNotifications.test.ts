// Notifee's own JavaScript, with its validators, runs on top of a fake native module.

const NOTIFICATION = {
  id: 'paid:order-1',
  channel: { id: 'orders', name: 'Payments and refunds' },
  title: 'Order #1001 is paid',
  body: 'Bread & <b>Butter',
  path: '/orders/order-1',
};
const PRESS_DETAIL = { notification: { data: { path: NOTIFICATION.path } } };

function createNativeModule() {
  const triggers = new Map();
  return {
    triggers,
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: async ({ id }, trigger) => triggers.set(id, trigger),
    cancelTriggerNotifications: async () => triggers.clear(),
    cancelAllNotifications: async () => triggers.clear(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
}

function loadAdapter(platform = 'android') {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  const native = createNativeModule();
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;
  const service = jest.requireActual('./notifeeNotifications').createNotifeeNotifications();
  return { ...jest.requireActual('@notifee/react-native'), service, native, DeviceEventEmitter };
}

test.each([
  ['ios', 'NOT_DETERMINED', 'requestable'],
  ['ios', 'DENIED', 'blocked'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'requestable'],
  ['android', 'AUTHORIZED', 'granted'],
])('on %s, %s before any request is %s', async (platform, status, expected) => {
  const { service, native, AuthorizationStatus } = loadAdapter(platform);
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await service.getPermissionStatus()).toBe(expected);
});

test('a denied request on Android is blocked', async () => {
  const { service, native, AuthorizationStatus } = loadAdapter();
  native.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await service.requestPermission()).toBe('blocked');
});

test('an Android notification has a created channel and a press action', async () => {
  const { service, native } = loadAdapter();

  await service.showNotification(NOTIFICATION);

  expect(native.createChannel.mock.lastCall[0]).toMatchObject(NOTIFICATION.channel);
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    data: { path: NOTIFICATION.path },
    android: { channelId: 'orders', pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'Bread &amp; &lt;b>Butter'],
  ['ios', 'Bread & <b>Butter'],
])('markup in the text is displayed literally on %s', async (platform, expected) => {
  const { service, native } = loadAdapter(platform);

  await service.showNotification(NOTIFICATION);

  expect(native.displayNotification.mock.lastCall[0].body).toBe(expected);
});

test('a trigger uses an alarm type that needs no exact-alarm permission', async () => {
  const { service, native, AlarmType } = loadAdapter();

  await service.replaceScheduledNotifications([{ ...NOTIFICATION, delayMs: 60_000 }]);

  expect(native.triggers.get(NOTIFICATION.id)).toMatchObject({
    timestamp: Date.now() + 60_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a notification that is due now gets a trigger in the future', async () => {
  const { service, native } = loadAdapter();

  await service.replaceScheduledNotifications([{ ...NOTIFICATION, delayMs: 0 }]);

  expect(native.triggers.get(NOTIFICATION.id).timestamp).toBeGreaterThan(Date.now());
});

test('only the 50 earliest triggers are created', async () => {
  const { service, native } = loadAdapter();
  const schedule = Array.from({ length: 51 }, (_, index) => ({
    ...NOTIFICATION,
    id: `reminder-${index}`,
    delayMs: (51 - index) * 60_000,
  }));

  await service.replaceScheduledNotifications(schedule);

  expect(native.triggers.size).toBe(50);
  expect(native.triggers.has('reminder-0')).toBe(false);
});

test('clearing during a schedule update leaves no trigger', async () => {
  const { service, native } = loadAdapter();

  await Promise.all([
    service.replaceScheduledNotifications([{ ...NOTIFICATION, delayMs: 60_000 }]),
    service.clearNotifications(),
  ]);

  expect(native.triggers.size).toBe(0);
});

test('reports the tap that launched the app on Android', async () => {
  const { service, native } = loadAdapter();
  native.getInitialNotification.mockResolvedValueOnce(PRESS_DETAIL);

  const path = await new Promise(resolve => service.onNotificationPress(resolve));

  expect(path).toBe(NOTIFICATION.path);
});

test('does not report the launch tap again to a later session', () => {
  const { service, native } = loadAdapter();
  const unsubscribe = service.onNotificationPress(jest.fn());
  unsubscribe();

  service.onNotificationPress(jest.fn());

  expect(native.getInitialNotification).toHaveBeenCalledTimes(1);
});

test.each(['app.notifee.notification-event', 'app.notifee.notification-event-background'])(
  'a press in %s before any subscription reaches only the first listener',
  eventName => {
    const { service, DeviceEventEmitter, EventType } = loadAdapter('ios');
    const listener = jest.fn();
    DeviceEventEmitter.emit(eventName, { type: EventType.PRESS, detail: PRESS_DETAIL });

    service.onNotificationPress(listener)();
    service.onNotificationPress(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.path]]);
  },
);
