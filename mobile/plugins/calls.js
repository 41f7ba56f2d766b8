const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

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

// The plugin listed first makes its changes last.
exports.callPlugins = [
  withIosSettings,
  withoutScannerDownload,
  '@config-plugins/react-native-webrtc',
  ['expo-camera', { barcodeScannerEnabled: false }],
  // It only asks for the microphone here, so it needs no playback service.
  ['expo-audio', { enableBackgroundPlayback: false }],
];
