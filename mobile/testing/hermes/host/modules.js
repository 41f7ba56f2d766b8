// The native modules. One that is not described here takes any call, and does nothing.
/* global commands, complain, microtasks, outbox */

function lenient(members = {}) {
  return new Proxy(members, {
    get(known, name) {
      if (name in known || typeof name !== 'string' || ['then', '__esModule', 'toJSON'].includes(name))
        return known[name];
      if (name === 'getConstants') return () => ({});
      return name.endsWith('Async') ? () => Promise.resolve(null) : function doNothing() {};
    },
  });
}

/** The libraries look for these, and do without them. */
const ABSENT = [
  ...['EXDevLauncher', 'ExpoGo', 'ExpoUpdates', 'PlatformLocalStorage', 'RNC_AsyncSQLiteDBStorage'],
  ...['BlobModule', 'NativePerformanceCxx'],
];

const registry = (modules) =>
  new Proxy({}, { get: (made, name) => (made[name] ??= ABSENT.includes(name) ? null : lenient(modules[name])) });
const constants = (values) => ({ ...values, getConstants: () => values });
const answer = (value) => () => Promise.resolve(value);
const later = (task) => void setTimeout(task);
const tell =
  (kind) =>
  (...values) =>
    void outbox.push([kind, ...values]);

const storage = new Map();
const screenSize = { width: 360, height: 720, scale: 1, fontScale: 1, densityDpi: 160 };
// Animations hand their work to another thread, and keep a handle for it. That thread never changes a value here.
const animator = new Proxy(
  { synchronizableGetBlocking: () => false },
  { get: (known, name) => known[name] ?? (() => []) },
);
const installAnimator = (name) => () => Boolean((globalThis[name] = animator));

globalThis.nativeModuleProxy = registry({
  PlatformConstants: constants({ Version: 36, reactNativeVersion: { major: 0, minor: 86, patch: 3 } }),
  DeviceInfo: constants({ Dimensions: { windowPhysicalPixels: screenSize, screenPhysicalPixels: screenSize } }),
  SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
  AppState: constants({ initialAppState: 'active' }),
  Appearance: { getColorScheme: () => 'light' },
  ExceptionsManager: { reportException: ({ message, extraData }) => complain(extraData?.rawStack ?? message) },
  NativeMicrotasksCxx: { queueMicrotask: (task) => microtasks.push(task) },
  IntentAndroid: { getInitialURL: answer(null) },
  Networking: { sendRequest: tell('request') },
  WebSocketModule: { connect: tell('connect'), send: tell('send'), close: tell('close') },
  RNCNetInfo: { getCurrentState: answer({ type: 'wifi', isConnected: true }) },
  RNCAsyncStorage: {
    getAllKeys: (done) => later(() => done(null, [...storage.keys()])),
    multiGet(keys, done) {
      const pairs = keys.map((key) => [key, storage.get(key) ?? null]);
      later(() => done(null, pairs));
    },
    multiSet(pairs, done) {
      for (const [key, value] of pairs) storage.set(key, value);
      later(done);
    },
    multiRemove(keys, done) {
      for (const key of keys) storage.delete(key);
      later(done);
    },
  },
  WorkletsModule: { installTurboModule: installAnimator('__workletsModuleProxy') },
  ReanimatedModule: { installTurboModule: installAnimator('__reanimatedModuleProxy') },
});

class ExpoObject {
  addListener() {
    return { remove() {} };
  }
}

class AudioStream extends ExpoObject {
  start() {
    return Promise.resolve();
  }
  stop() {}
  release() {}
}

const keychain = new Map();
const granted = answer({ status: 'granted', granted: true, canAskAgain: true, expires: 'never' });
const randomUUID = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

const expoModules = registry({
  ExponentConstants: { manifest: '{"scheme":"telehf"}', executionEnvironment: 'bare' },
  ExpoCrypto: { randomUUID },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: { getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }], getCalendars: () => [{}] },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoAsset: { downloadAsync: (url) => Promise.resolve(url) },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: granted, requestPermissionsAsync: granted },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: answer([]) },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: answer([]) },
  ExpoAudio: { requestRecordingPermissionsAsync: granted, AudioStream },
  ExpoCamera: { requestCameraPermissionsAsync: granted },
});

globalThis.expo = {
  modules: new Proxy(
    {},
    {
      get: (_, name) =>
        expoModules[name] && Object.assign(expoModules[name], { addListener: ExpoObject.prototype.addListener }),
    },
  ),
  EventEmitter: ExpoObject,
  NativeModule: ExpoObject,
  SharedObject: ExpoObject,
  SharedRef: ExpoObject,
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
};

commands.emit = (event, details) => globalThis.__rctDeviceEventEmitter.emit(event, details);
commands.stored = () => [...storage.values()];
