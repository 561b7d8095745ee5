import type { PanelProps } from "./types";

export const SyncPanel = (_props: PanelProps): null => null;
