import type { ComponentType } from "react";

import type { PickedFile, SharedFile } from "@/lib/files";
import { createRequiredContext } from "@/lib/hooks";
import type { WallTime } from "@/lib/time";

export type DateTimePickerProps = {
  title: string;
  mode: "date" | "time";
  value: WallTime;
  onPick: (value: WallTime) => void;
  onClose: () => void;
};

/** What screens of any feature may ask of the device. */
export type SystemServices = {
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptic: (kind: "choice" | "success") => void;
  /** Hands a file to the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Offers files of every type, since mail apps and drives often mislabel them. Null when the player backs out. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens Laceup's page in the system settings. */
  openSystemSettings: () => Promise<void>;
};

export const [SystemProvider, useSystem] = createRequiredContext<SystemServices>("System");
