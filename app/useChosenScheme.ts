import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import type { Core } from "@/records";
import type { Scheme } from "@/theme";

import type { Services } from "./runtime";

export function useChosenScheme({ settings }: Core, { setSystemAppearance }: Services): Scheme {
  const appearance = useStore(settings.store, (state) => state.appearance);
  const system = useColorScheme();
  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);
  return (appearance === "system" ? system : appearance) === "dark" ? "dark" : "light";
}
