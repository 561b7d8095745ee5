import { Appearance, AppState } from "react-native";

import type { Settings } from "@/records";

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function setSystemAppearance(appearance: Settings["appearance"]): void {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}
