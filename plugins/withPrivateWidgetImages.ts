/** The widget library lets any app read the widget's picture. This limits that to the system's widget hosts. */
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PROVIDER = {
  $: {
    'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
    'android:readPermission': 'android.permission.BIND_APPWIDGET',
  },
};

const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application: { provider?: (typeof PROVIDER)[]; $: object } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.provider?.filter(({ $ }) => $['android:name'] !== PROVIDER.$['android:name']);
    application.provider = [...(others ?? []), PROVIDER];
    return mod;
  });

export default withPrivateWidgetImages;
