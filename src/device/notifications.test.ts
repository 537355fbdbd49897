import * as ExpoNotifications from 'expo-notifications';
import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const { IosAuthorizationStatus } = ExpoNotifications;
const NOTIFICATION = { id: 'a', title: 'Call', body: 'Maya', date: new Date(2027, 0, 15) };

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

afterEach(() => jest.clearAllMocks());

test.each([
  [IosAuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [IosAuthorizationStatus.DENIED, 'denied'],
  [IosAuthorizationStatus.AUTHORIZED, 'granted'],
  [IosAuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %i is %s', async (status, expectedPermission) => {
  expo.getPermissionsAsync.mockResolvedValue({ ios: { status } });

  expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
});

test('the prompt asks for alerts and sounds only', async () => {
  expo.requestPermissionsAsync.mockResolvedValue({
    ios: { status: IosAuthorizationStatus.DENIED },
  });

  await deviceNotifications.requestPermission();

  expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  ['solocrm://task/a/b', { url: 'solocrm://task/a/b' }],
  [null, {}],
])('a notification with url %s becomes a date trigger with data %j', async (url, data) => {
  await deviceNotifications.schedule({ ...NOTIFICATION, url });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Call', body: 'Maya', sound: true, data },
    trigger: { type: 'date', date: NOTIFICATION.date },
  });
});

test('pending ids are the request identifiers', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

  expect(await deviceNotifications.getPendingIds()).toEqual(['a']);
});

test('the tap that launched the app is reported and cleared', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce(
    buildResponse({ url: 'solocrm://task/a/b' }),
  );
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['solocrm://task/a/b']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap on a notification without a url reports null', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);
  const [[handleResponse]] = expo.addNotificationResponseReceivedListener.mock.calls;

  handleResponse(buildResponse({}));

  expect(listener.mock.calls).toEqual([[null]]);
});
