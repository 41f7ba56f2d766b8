const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const CALL_SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** What iOS shows when it asks. Android's questions are the system's own. */
const REASONS = {
  en: {
    NSCameraUsageDescription: 'TeleHF uses the camera so that you can be seen during a televisit.',
    NSMicrophoneUsageDescription: 'TeleHF uses the microphone so that you can be heard during a televisit.',
    NSLocalNetworkUsageDescription: 'TeleHF looks for the shortest route for a televisit’s sound and picture.',
  },
  de: {
    NSCameraUsageDescription: 'TeleHF nutzt die Kamera, damit man Sie in der Televisite sehen kann.',
    NSMicrophoneUsageDescription: 'TeleHF nutzt das Mikrofon, damit man Sie in der Televisite hören kann.',
    NSLocalNetworkUsageDescription: 'TeleHF sucht den kürzesten Weg für Ton und Bild der Televisite.',
  },
};

function withIosSettings(config) {
  const locales = Object.fromEntries(Object.entries(REASONS).map(([language, ios]) => [language, { ios }]));
  return withInfoPlist({ ...config, locales }, (mod) => {
    Object.assign(mod.modResults, REASONS.en);
    // Without it, iOS cuts a call's sound as soon as the app leaves the screen.
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });
}

/** expo-camera's manifest has Google Play download a barcode scanner along with the app. */
function withoutScannerDownload(config) {
  return withAndroidManifest(config, (mod) => {
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    (application['meta-data'] ??= []).push({ $: { 'android:name': name, 'tools:node': 'remove' } });
    return mod;
  });
}

/** The service that keeps a call going behind other apps, and the permission for Bluetooth headsets. */
function withAndroidCallService(config) {
  const permissions = [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_CAMERA',
    'BLUETOOTH_CONNECT',
  ];
  config = AndroidConfig.Permissions.withPermissions(
    config,
    permissions.map((name) => `android.permission.${name}`),
  );
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== CALL_SERVICE),
      {
        $: {
          'android:name': CALL_SERVICE,
          'android:foregroundServiceType': 'microphone|camera',
          'android:exported': 'false',
          // Swiping the app away must not leave the microphone open.
          'android:stopWithTask': 'true',
        },
      },
    ];
    return mod;
  });
}

// The plugin listed first makes its changes last.
exports.callPlugins = [
  withIosSettings,
  withoutScannerDownload,
  withAndroidCallService,
  '@config-plugins/react-native-webrtc',
  ['expo-camera', { barcodeScannerEnabled: false }],
  // It only asks for the microphone here, so it needs no playback service.
  ['expo-audio', { enableBackgroundPlayback: false }],
];
