const { withInfoPlist } = require('expo/config-plugins');

const cameraPermission = 'TeleHF uses the camera so that your care team can see you during a televisit.';
const microphonePermission = 'TeleHF uses the microphone so that your care team can hear you during a televisit.';

/** Without it, iOS cuts a call's sound as soon as the app leaves the screen. */
function withBackgroundAudio(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });
}

exports.callPlugins = [
  ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
  ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
  // It only asks for the microphone here, so it needs no playback service.
  ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
  withBackgroundAudio,
];
