const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The reader's copies in each slot of lib/storage/workspaceSlot.ts. */
const EXCLUSIONS = ['', 'slot-1/', 'slot-2/', 'slot-3/', 'slot-4/', 'slot-5/']
  .map((slotPrefix) => `<exclude domain="file" path="${slotPrefix}recent" />`)
  .join('');

/** Android 11 and earlier read the first, later versions the second. */
const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup></data-extraction-rules>`,
  },
];

function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  for (const { name, xml } of RULE_FILES) writeFileSync(path.join(directory, `${name}.xml`), xml);
  return config;
}

function declareRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
  return config;
}

/** Android's cloud backup skips an app with over 25 MB of data, which one opened PDF can exceed. */
module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, declareRuleFiles);
};
