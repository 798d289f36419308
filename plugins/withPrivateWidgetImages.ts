/** The widget library's provider lets any app read the widget's picture. This swaps in one that asks who calls. */
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const SOURCE = 'LauncherImageProvider.java';
const AUTHORITY = '${applicationId}.rnwidget.imageprovider';

const PROVIDERS = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  { 'android:name': 'ddf.widget.LauncherImageProvider', 'android:exported': 'true' },
].map((attributes) => ({ $: { ...attributes, 'android:authorities': AUTHORITY } }));

const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application: { provider?: typeof PROVIDERS; $: object } =
        AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      const others = application.provider?.filter(({ $ }) => $['android:authorities'] !== AUTHORITY);
      application.provider = [...(others ?? []), ...PROVIDERS];
      return mod;
    }),
    [
      'android',
      async (mod) => {
        const { projectRoot, platformProjectRoot } = mod.modRequest;
        await cp(
          join(projectRoot, 'plugins', SOURCE),
          join(platformProjectRoot, 'app/src/main/java/ddf/widget', SOURCE),
        );
        return mod;
      },
    ],
  );

export default withPrivateWidgetImages;
