import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

/** `directoryName` is relative to the document directory. */
type DirectoryPlugin = ConfigPlugin<{ directoryName: string }>;

/** Keeps the downloads out of backups, and lets react-native-share read them. */
const withDownloadsDirectory: DirectoryPlugin = (config, options) =>
  withPlugins(config, [
    [withIosBackupExclusion, options],
    [withAndroidBackupRules, options],
    [withShareProviderPaths, options],
  ]);

export default withDownloadsDirectory;

/** expo-file-system cannot set `isExcludedFromBackup`, so the app delegate does at each launch. */
const withIosBackupExclusion: DirectoryPlugin = (config, { directoryName }) =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'downloads-backup-exclusion',
      comment: '//',
      src: modConfig.modResults.contents,
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      newSrc: `\
    var downloadsUrl = URL.documentsDirectory.appendingPathComponent("${directoryName}", isDirectory: true)
    var downloadsResourceValues = URLResourceValues()
    downloadsResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloadsUrl, withIntermediateDirectories: true)
    try? downloadsUrl.setResourceValues(downloadsResourceValues)`,
    }).contents;
    return modConfig;
  });

/**
 * Replaces expo-secure-store's rules, which also leave out the viewer's data.
 * Its own file stays excluded, because no other device can decrypt it.
 */
const withAndroidBackupRules: DirectoryPlugin = (config, { directoryName }) => {
  const exclusions = `
    <exclude domain="file" path="${directoryName}" />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  `;
  // Android 11 and earlier read the first resource, later versions the second.
  const configWithRules = withXmlResources(config, {
    backup_rules: `<full-backup-content>${exclusions}</full-backup-content>`,
    data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${exclusions}</cloud-backup>
  <device-transfer>${exclusions}</device-transfer>
</data-extraction-rules>`,
  });

  return withAndroidManifest(configWithRules, modConfig => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

/** Overrides react-native-share's resource of the same name, which lacks the document directory. */
const withShareProviderPaths: DirectoryPlugin = (config, { directoryName }) =>
  withXmlResources(config, {
    share_download_paths: `<paths>
  <cache-path name="cache" path="/" />
  <files-path name="downloads" path="${directoryName}/" />
</paths>`,
  });

function withXmlResources(
  config: ExpoConfig,
  xmlByResourceName: Record<string, string>,
): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(
        platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(outputDirectory, { recursive: true });
      for (const [name, xml] of Object.entries(xmlByResourceName)) {
        await writeFile(path.join(outputDirectory, `${name}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);
}
