/** The iOS widget reads its names and distances from the App Group's defaults, which backups would take along. */
import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const withoutWidgetBackup: ConfigPlugin<{ groupIdentifier: string }> = (config, { groupIdentifier }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-widget-backup',
      src: mod.modResults.contents,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
      newSrc: [
        `    if let group = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${groupIdentifier}") {`,
        '      try? (group.appendingPathComponent("Library") as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)',
        '    }',
      ].join('\n'),
    }).contents;
    return mod;
  });

export default withoutWidgetBackup;
