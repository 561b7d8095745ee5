import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useHealth, useReminders } from "../hooks";
import { PermissionSheet } from "./PermissionSheet";
import { usePressNavigation } from "./usePressNavigation";

export function ReminderHost(): ReactElement | null {
  usePressNavigation();
  const { access } = useHealth();
  const asking = useStore(useReminders().asking);
  return access?.granted === false && asking === "unasked" ? <PermissionSheet /> : null;
}
