import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Lock from "lucide-react-native/icons/lock";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { useServices } from "@/hooks/useServices";
import { useProGate } from "@/navigation/ProGate";

export type CameraBlocker = "locked" | "undetermined" | "denied" | "unavailable";

interface CameraNoticeProps {
  blocker: CameraBlocker;
  onRequestPermission(): void;
}

/** Says why the camera is not running, and what to do next. */
export function CameraNotice({ blocker, onRequestPermission }: CameraNoticeProps) {
  const { links } = useServices();
  const { requirePro } = useProGate();
  switch (blocker) {
    case "locked":
      return (
        <EmptyState
          icon={Lock}
          tone="pro"
          title="Scanning is part of Pro"
          message="Foods you already scanned are still in search."
        >
          <Button label="See Pro" onPress={() => requirePro()} />
        </EmptyState>
      );
    case "undetermined":
      return (
        <EmptyState
          icon={Camera}
          title="Scan with your camera"
          message="It only reads barcodes. No picture is saved or sent anywhere."
        >
          <Button label="Use the camera" onPress={onRequestPermission} />
        </EmptyState>
      );
    case "denied":
      return (
        <EmptyState
          icon={CameraOff}
          tone="accent"
          title="Camera access is off"
          message="Understory needs the camera to read barcodes. You can turn it on in Settings."
        >
          <Button label="Open Settings" onPress={() => links.openAppSettings()} />
        </EmptyState>
      );
    case "unavailable":
      return (
        <EmptyState
          icon={CameraOff}
          tone="accent"
          title="No camera found"
          message="You can type the digits under the barcode instead."
        />
      );
  }
}
