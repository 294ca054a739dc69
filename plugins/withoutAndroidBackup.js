const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES);
  return config;
}

function setBackupAttributes(config) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  attributes['android:fullBackupContent'] = 'false';
  attributes['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` stops cloud backups but not a transfer to another phone. */
module.exports = function withoutAndroidBackup(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', writeRules]],
    [withAndroidManifest, setBackupAttributes],
  ]);
};
