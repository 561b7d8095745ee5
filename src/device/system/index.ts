import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import type { SystemServices } from "@/components/ui";

import { AndroidPicker, IosPicker } from "./dateTimePickers";
import { pickFile, shareFile } from "./files";
import { haptic } from "./haptics";

export const systemServices: SystemServices = {
  DateTimePicker: Platform.OS === "ios" ? IosPicker : AndroidPicker,
  haptic,
  pickFile,
  shareFile,
  openSystemSettings: openSettings,
};
