const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidFile } = require('./android-file');

const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((domain) => [domain, `device_${domain}`]);
const EVERYTHING = [...DOMAINS, 'external'].map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

/** A copy of the app's data would hand one phone's queue and readings to another. */
module.exports = function withoutBackups(config) {
  return withAndroidManifest(withAndroidFile(config, 'res/xml/data_extraction_rules.xml', RULES), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'false',
      // From Android 12, only these rules stop a transfer from phone to phone.
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
