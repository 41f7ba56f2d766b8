const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function checkReleaseAddress(serverUrl) {
  // Xcode and Gradle bundle with `export:embed`. The browser's build reads the same settings, and ignores the address.
  const isPhoneRelease = process.env.NODE_ENV === 'production' && process.argv.includes('export:embed');
  if (isPhoneRelease && !serverUrl.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL to be an https:// address');
  }
}

/** A release build refuses cleartext. A development build still reaches Metro and a local server. */
module.exports = function withHttpsOnly(config) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  checkReleaseAddress(serverUrl);

  // Android's debug manifest overrides this.
  const withAndroid = withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['android:usesCleartextTraffic'] = 'false';
    return android;
  });
  // iOS has one Info.plist for both kinds of build, so the address decides.
  return withInfoPlist(withAndroid, (ios) => {
    ios.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: !serverUrl.startsWith('https://'),
    };
    return ios;
  });
};
