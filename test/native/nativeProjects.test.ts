import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "plugins", "assets/icons", "src/theme"];
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;
let manifest;

function runExpo(args) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listLinkedPackages(platform) {
  const cliPath = require.resolve("expo/bin/autolinking");
  const args = [cliPath, "react-native-config", "--platform", platform, "--json"];
  return Object.keys(JSON.parse(execFileSync(process.execPath, args).toString()).dependencies);
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "understory-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpo(["prebuild", "--no-install"]);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  ));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the Android project", () => {
  function listPermissions(mergeRule) {
    return manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  }

  it("requests only the camera, the network and the vibrator", () => {
    expect(listPermissions(undefined)).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  });

  it("removes the permissions that libraries add", () => {
    expect(listPermissions("remove")).toEqual([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("turns system backup off", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it.each(["cloud-backup", "device-transfer"])("excludes the app's data from %s", (section) => {
    const rules = readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml");
    const [sectionRules] = rules.match(new RegExp(`<${section}>.*</${section}>`, "s"));

    for (const domain of ["root", "file", "database", "sharedpref"]) {
      expect(sectionRules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  it("removes the scanner's telemetry service", () => {
    expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        "android:name":
          "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
        "tools:node": "remove",
      },
    ]);
  });

  it("links the ML Kit scanner", () => {
    expect(listLinkedPackages("android")).toContain("react-native-vision-camera-barcode-scanner");
  });
});

describe("the iOS project", () => {
  it("asks for the camera, and for the local network that development builds use", () => {
    expect(readProjectFile("ios/Understory/Info.plist").match(/\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  it("refuses unencrypted internet traffic", () => {
    expect(readProjectFile("ios/Understory/Info.plist")).toMatch(
      /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
    );
  });

  it("excludes the database directory from backups at launch", () => {
    expect(readProjectFile("ios/Understory/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*return super/s,
    );
  });

  it("links the camera without the ML Kit scanner", () => {
    const cameraPackages = listLinkedPackages("ios").filter((name) => name.includes("camera"));

    expect(cameraPackages).toEqual(["react-native-vision-camera"]);
  });
});
