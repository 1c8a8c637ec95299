import { addDays, format } from "date-fns";
import { useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, Text } from "react-native";

import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../fakes/sampleProducts";
import { SCENARIO_NAMES } from "../scenarios";
import type { DevEnvironment } from "./createDevEnvironment";
import { devSettingsSchema } from "./devSettings";
import { MenuSection } from "./MenuSection";

const SCANNABLE_CODES = { ...SAMPLE_BARCODES, unknownCode: UNKNOWN_BARCODE };

function ActionSection({ title, actions }: { title: string; actions: Record<string, () => void> }) {
  return (
    <MenuSection
      title={title}
      options={Object.keys(actions)}
      onSelect={(label) => actions[label]?.()}
    />
  );
}

export function DevMenu({ environment }: { environment: DevEnvironment }) {
  const { billing, camera, changeSettings, loadScenario } = environment;
  const { settings } = useSyncExternalStore(environment.subscribe, environment.getState);

  function renderSetting(name: "entitlement" | "store" | "network" | "camera" | "database") {
    return (
      <MenuSection<string>
        title={name}
        options={devSettingsSchema.shape[name].unwrap().options}
        selected={settings[name]}
        onSelect={(value) => changeSettings({ [name]: value })}
      />
    );
  }

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        Developer menu
      </Text>
      <MenuSection title="Replace the journal" options={SCENARIO_NAMES} onSelect={loadScenario} />
      <ActionSection
        title={`Clock: ${format(addDays(new Date(), settings.days), "EEE d MMM yyyy")}`}
        actions={{
          "−1 day": () => changeSettings({ days: settings.days - 1 }),
          "+1 day": () => changeSettings({ days: settings.days + 1 }),
          "+7 days": () => changeSettings({ days: settings.days + 7 }),
          reset: () => changeSettings({ days: 0 }),
        }}
      />
      {renderSetting("entitlement")}
      {renderSetting("store")}
      <ActionSection
        title="Next store call"
        actions={{
          fail: billing.failNextCall,
          "cancel purchase": () => billing.setNextPurchaseStatus("cancelled"),
          "decline purchase": () => billing.setNextPurchaseStatus("failed"),
          "restore finds Pro": billing.addRestorablePurchase,
        }}
      />
      {renderSetting("network")}
      {camera && renderSetting("camera")}
      {camera && (
        <ActionSection
          title="Scan while the scanner is open"
          actions={Object.fromEntries(
            Object.entries(SCANNABLE_CODES).map(([name, code]) => [name, () => camera.scan(code)]),
          )}
        />
      )}
      {renderSetting("database")}
      <Text style={styles.note}>Lookups: {settings.api || "the fake FoodSource"}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: "#FFFAEF" },
  content: { gap: 16, padding: 20 },
  heading: { color: "#33291E", fontSize: 20, fontWeight: "700" },
  note: { color: "#6B5C48", fontSize: 13 },
});
