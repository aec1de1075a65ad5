import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
</data-extraction-rules>
`;

/**
 * Excludes all app data from cloud backups on Android 12 and later, in addition to
 * `allowBackup: false`. A direct transfer to a new phone stays possible.
 */
const withoutCloudBackup: ConfigPlugin = (config) => {
  const configWithRules = withAndroidFile(config, {
    relativePath: 'app/src/main/res/xml/data_extraction_rules.xml',
    content: RULES_XML,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withoutCloudBackup;
