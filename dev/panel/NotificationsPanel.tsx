import type { PanelProps } from "./types";

export const NotificationsPanel = (_props: PanelProps): null => null;
