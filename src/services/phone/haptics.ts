import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "../Services";

const EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play(kind) {
    // A phone without a vibrator is not a failure of the action that the effect accompanies.
    EFFECTS[kind]().catch(() => undefined);
  },
};
