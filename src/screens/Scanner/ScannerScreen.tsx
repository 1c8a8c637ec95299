import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";
import type { FoodPickerScreenProps } from "@/navigation/routes";
import type { CameraPermission } from "@/services/Services";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { COLORS, SPACING } from "@/theme/tokens";

import { CameraNotice, type CameraBlocker } from "./components/CameraNotice";
import { LookupPanel } from "./components/LookupPanel";
import { ScanFrame } from "./components/ScanFrame";
import { useBarcodeLookup } from "./hooks/useBarcodeLookup";
import { useCameraPermission } from "./hooks/useCameraPermission";

/** Keeps the title legible over a bright picture, and dims a paused one. */
const SCRIM = COLORS.dark.scrim;

function findCameraBlocker(
  isPro: boolean,
  permission: CameraPermission,
  hasCamera: boolean,
): CameraBlocker | null {
  if (!isPro) return "locked";
  if (permission !== "granted") return permission;
  return hasCamera ? null : "unavailable";
}

export function ScannerScreen({ navigation }: FoodPickerScreenProps<"Scanner">) {
  const { Viewfinder } = useServices().camera;
  const { isPro } = useProAccess();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const lookup = useBarcodeLookup((food) => navigation.navigate("FoodDetail", { food }));
  const [hasCamera, setHasCamera] = useState(true);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const blocker = findCameraBlocker(isPro, permission, hasCamera);
  const isScanning = lookup.state.status === "scanning";
  const isActive = isFocused && isScanning;

  const backdrop = blocker === null && (
    <View style={StyleSheet.absoluteFill}>
      <Viewfinder
        isActive={isActive}
        isTorchOn={isActive && isTorchOn}
        onRead={lookup.handleRead}
        onReady={(camera) => setHasTorch(camera.hasTorch)}
        onUnavailable={() => setHasCamera(false)}
      />
      <LinearGradient
        colors={[SCRIM, SCRIM, isScanning ? "transparent" : SCRIM]}
        locations={[0, 0.13, 0.26]}
        style={StyleSheet.absoluteFill}
      />
      {isScanning && <ScanFrame hint="line it up, we'll do the rest" />}
    </View>
  );
  const torchButton = blocker === null && hasTorch && (
    <IconButton
      icon={isTorchOn ? FlashlightOff : Flashlight}
      label={isTorchOn ? "Turn torch off" : "Turn torch on"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        backdrop={backdrop}
        header={
          <ScreenHeader
            title="Scan a barcode"
            exit="close"
            onExit={navigation.goBack}
            trailing={torchButton}
          />
        }
        footer={
          isPro && (
            <LookupPanel
              lookup={lookup}
              canScan={blocker === null}
              onManualEntry={(barcode) => navigation.navigate("ManualEntry", { barcode })}
            />
          )
        }
      >
        {blocker !== null && (isScanning || !isPro) && (
          <ScreenScrollView contentContainerStyle={styles.notice}>
            <CameraNotice blocker={blocker} onRequestPermission={requestPermission} />
          </ScreenScrollView>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: "center", paddingTop: SPACING.md },
});
