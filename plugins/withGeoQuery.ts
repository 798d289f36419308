/** Declares geo: links. Without this, Android 11 and later hide every navigation app from `canOpenURL`. */
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const GEO_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'geo' } }],
};

const withGeoQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const others = queries.intent?.filter(({ data }) => data?.[0].$['android:scheme'] !== 'geo') ?? [];
    queries.intent = [...others, GEO_INTENT];
    return mod;
  });

export default withGeoQuery;
