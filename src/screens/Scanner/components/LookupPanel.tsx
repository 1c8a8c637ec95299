import Barcode from "lucide-react-native/icons/barcode";
import Keyboard from "lucide-react-native/icons/keyboard";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { OfflineNotice } from "@/components/feedback/OfflineNotice";
import { Icon } from "@/components/illustrations/Icon";
import { Card } from "@/components/layout/Card";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { formatBarcode } from "@/domain/barcodeText";
import { useColors } from "@/theme/ThemeProvider";
import { RADIUS, SPACING } from "@/theme/tokens";

import type { useBarcodeLookup } from "../hooks/useBarcodeLookup";

import { TypedCodeForm } from "./TypedCodeForm";

interface LookupPanelProps {
  lookup: ReturnType<typeof useBarcodeLookup>;
  canScan: boolean;
  onManualEntry(barcode?: string): void;
}

/** The bottom of the scanner: the ways to enter a code, then the lookup's outcome. */
export function LookupPanel({ lookup, canScan, onManualEntry }: LookupPanelProps) {
  const colors = useColors();
  const { state, lookUpCode, resetLookup } = lookup;
  const restartButton = (
    <Button
      variant="secondary"
      label={canScan ? "Scan again" : "Try another code"}
      onPress={() => resetLookup(canScan ? "scanning" : "typing")}
    />
  );

  switch (state.status) {
    case "scanning":
      return (
        <Row gap="xs" isWrapping>
          <Button
            variant="secondary"
            icon={Keyboard}
            label="Type code"
            onPress={() => resetLookup("typing")}
            style={styles.choice}
          />
          <Button
            variant="secondary"
            label="Manual entry"
            onPress={() => onManualEntry()}
            style={styles.choice}
          />
        </Row>
      );
    case "typing":
      return (
        <Card style={styles.panel}>
          <TypedCodeForm onSubmit={lookUpCode} />
          <Button
            variant="plain"
            size="small"
            label="Cancel"
            onPress={() => resetLookup("scanning")}
          />
        </Card>
      );
    case "loading":
      return (
        <Card style={styles.panel}>
          <Row gap="sm">
            <ActivityIndicator aria-label="Looking it up" color={colors.primary} />
            <Column isFlexible>
              <Text weight="bold">Looking it up…</Text>
              <Text variant="caption" color="textMuted">
                {formatBarcode(state.code)}
              </Text>
            </Column>
            <Button
              variant="plain"
              size="small"
              label="Cancel"
              onPress={() => resetLookup("scanning")}
            />
          </Row>
        </Card>
      );
    case "offline":
      return (
        <>
          <OfflineNotice
            onManualEntry={() => onManualEntry(state.code)}
            onRetry={() => lookUpCode(state.code)}
          />
          {restartButton}
        </>
      );
    case "notFound":
      return (
        <Card style={styles.panel}>
          <Text variant="heading" role="alert" maxFontSizeMultiplier={1.3}>
            We don&apos;t know this one yet
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={1.3}>
            Type the fiber from its label once and we&apos;ll remember it for the next scan.
          </Text>
          <Row gap="sm" style={[styles.code, { borderColor: colors.border }]}>
            <Icon icon={Barcode} />
            <Text maxFontSizeMultiplier={1.3}>{formatBarcode(state.code)}</Text>
          </Row>
          <Button label="Enter fiber manually" onPress={() => onManualEntry(state.code)} />
          {restartButton}
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  panel: { gap: 10, marginHorizontal: -SPACING.xs, borderRadius: RADIUS.sheet },
  code: { padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.field },
});
