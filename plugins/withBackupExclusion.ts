import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} from "expo/config-plugins";

const ANDROID_RULES_NAME = "data_extraction_rules";
const ANDROID_EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");
const ANDROID_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${ANDROID_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${ANDROID_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// AsyncStorage excludes its own directory, and iOS never backs up the caches that hold exports.
const IOS_EXCLUSION = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the journal from backups: %@", error.localizedDescription)
    }`;

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
const withAndroidExclusion: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${ANDROID_RULES_NAME}`;
    return mod;
  });
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${ANDROID_RULES_NAME}.xml`), ANDROID_RULES);
      return mod;
    },
  ]);
};

/** Marks the database directory at each launch, before JavaScript starts. */
const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "backup-exclusion",
      src: mod.modResults.contents,
      newSrc: IOS_EXCLUSION,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

/** Keeps the journal out of system backups and transfers to a new phone. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withIosExclusion(withAndroidExclusion(config));

export default withBackupExclusion;
