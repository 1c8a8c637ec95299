import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const TELEMETRY_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** Removes the service through which ML Kit finds the backend for its usage metrics. */
const withoutScannerTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== TELEMETRY_SERVICE,
    );
    const removal = { "android:name": TELEMETRY_SERVICE, "tools:node": "remove" };
    application.service = [...otherServices, { $: removal }];
    return mod;
  });

export default withoutScannerTelemetry;
