/** From Android 12, `allowBackup: false` no longer stops phone-to-phone transfer; extraction rules do. */
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

const withoutDataTransfer: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      Object.assign(application.$, { 'android:dataExtractionRules': `@xml/${RULES}` });
      return mod;
    }),
    [
      'android',
      async (mod) => {
        await XML.writeXMLAsync({
          path: join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml', `${RULES}.xml`),
          xml: { 'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } } },
        });
        return mod;
      },
    ],
  );

export default withoutDataTransfer;
