const MAX_BUNDLE_BYTES = 6_000_000;

const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;
const ML_KIT_PACKAGE = "/react-native-vision-camera-barcode-scanner/";

interface Bundle {
  platform: string;
  sizeBytes: number;
  /** The source map's paths, from the repository's root. */
  sources: string[];
}

/** Returns one message for each reason why `bundle` must not ship. */
export function findBundleViolations({ platform, sizeBytes, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains development code: ${source}`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    violations.push("has a source map without src/App.tsx, so its contents cannot be checked");
  }
  if (platform === "ios" && sources.some((source) => source.includes(ML_KIT_PACKAGE))) {
    violations.push("imports the ML Kit scanner, which is not linked on iOS");
  }
  if (sizeBytes >= MAX_BUNDLE_BYTES) {
    violations.push(`is ${sizeBytes} bytes, and must be under ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
