import type { PanelProps } from "./types";

export const GlancePanel = (_props: PanelProps): null => null;
