import { findBundleViolations } from "./findBundleViolations";

const ML_KIT_SOURCE = "/node_modules/react-native-vision-camera-barcode-scanner/src/index.ts";

function checkBundle({ platform = "ios", sizeBytes = 1000, source = "/index.ts" }) {
  return findBundleViolations({ platform, sizeBytes, sources: ["/src/App.tsx", source] });
}

it.each([
  { source: "/node_modules/library/dev/index.js" },
  { source: ML_KIT_SOURCE, platform: "android" },
  { sizeBytes: 5_999_999 },
])("accepts %j", (bundle) => {
  expect(checkBundle(bundle)).toEqual([]);
});

it.each([
  [{ source: "/dev/fakes/createFakeBilling.ts" }, "development code"],
  [{ source: "/test/helpers/renderApp.tsx" }, "development code"],
  [{ source: ML_KIT_SOURCE }, "ML Kit"],
  [{ sizeBytes: 6_000_000 }, "must be under"],
])("refuses %j", (bundle, expected) => {
  expect(checkBundle(bundle)).toEqual([expect.stringContaining(expected)]);
});

it("refuses a source map whose paths it does not recognize", () => {
  const bundle = { platform: "ios", sizeBytes: 1000, sources: ["/home/app/src/App.tsx"] };

  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining("cannot be checked")]);
});
