const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { Platform } = require('react-native');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { warnings } = require('react-native-css-interop/dist/runtime/native/globals');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

/**
 * Turns class names into styles as Metro does for a phone. Under Jest, NativeWind otherwise ignores them.
 * Returns a function that lists the classes rendered since that a phone cannot show.
 */
exports.loadPhoneStyles = function loadPhoneStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  injectData(styles);
  require('react-native-css-interop/dist/runtime/components');
  return () => [...warnings];
};
