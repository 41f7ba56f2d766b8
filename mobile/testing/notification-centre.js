/* global jest */
// A stand-in for the system behind expo-notifications. Import this before the app.
const mockCentre = { pending: new Map(), permission: { status: 'denied', canAskAgain: false } };
exports.centre = mockCentre;

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
  getPermissionsAsync: async () => mockCentre.permission,
  requestPermissionsAsync: async () => (mockCentre.permission = { status: 'granted' }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    // The library's own check, which throws on a trigger that a phone would not get.
    jest.requireActual('expo-notifications/build/scheduleNotificationAsync').parseTrigger(request.trigger);
    mockCentre.pending.set(request.identifier, request);
  }),
  getAllScheduledNotificationsAsync: async () => [...mockCentre.pending.values()],
  cancelScheduledNotificationAsync: async (id) => mockCentre.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockCentre.pending.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
