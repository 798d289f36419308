/** Takes out the push entitlement and Live Activities, which expo-widgets adds and this app does not use. */
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const withoutPush: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      delete mod.modResults.NSSupportsLiveActivities;
      delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
      return mod;
    },
  );

export default withoutPush;
