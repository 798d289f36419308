/** From Android 11, other apps are hidden unless the manifest names what they do. */
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const named = (name: string): { $: { 'android:name': string } }[] => [{ $: { 'android:name': name } }];

const INTENTS = [
  // Navigation apps, for `canOpenURL`.
  { action: named('android.intent.action.VIEW'), data: [{ $: { 'android:scheme': 'geo' } }] },
  // Launchers, for LauncherImageProvider.
  { action: named('android.intent.action.MAIN'), category: named('android.intent.category.HOME') },
];

const withQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const all = [...(queries.intent ?? []), ...INTENTS];
    // A second prebuild finds them there already.
    queries.intent = [...new Map(all.map((intent) => [JSON.stringify(intent), intent])).values()];
    return mod;
  });

export default withQueries;
