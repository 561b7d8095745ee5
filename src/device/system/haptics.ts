import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { SystemServices } from "@/components/ui";

export const haptic: SystemServices["haptic"] = (kind) => {
  const feedback =
    kind === "success" ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
  // Many tablets have no motor.
  feedback.catch(() => undefined);
};
