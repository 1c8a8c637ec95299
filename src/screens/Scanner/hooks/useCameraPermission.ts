import { useState } from "react";

import { useOnResume } from "@/hooks/useOnResume";
import { useServices } from "@/hooks/useServices";

export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());
  // The user may have changed it in the system settings.
  useOnResume(() => setPermission(camera.getPermission()));
  return {
    permission,
    requestPermission: async () => setPermission(await camera.requestPermission()),
  };
}
