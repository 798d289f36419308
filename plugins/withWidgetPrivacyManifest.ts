/** The widget extension reads the App Group's defaults and links React Native, so it ships the app's privacy manifest. */
import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const targets = project.pbxNativeTargetSection();
    const target = Object.keys(targets).find((key) => targets[key].name === TARGET)!;
    // A second prebuild finds it there already.
    if (targets[target].buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources'))
      return mod;

    const files = project.pbxFileReferenceSection();
    const fileRef = Object.keys(files).find((key) => files[key].path?.includes(MANIFEST));
    const uuid = project.generateUuid();
    project.addToPbxBuildFileSection({ uuid, fileRef, basename: MANIFEST, group: 'Resources' });
    const { buildPhase } = project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
    buildPhase.files.push({ value: uuid, comment: `${MANIFEST} in Resources` });
    return mod;
  });

export default withWidgetPrivacyManifest;
