import type { PanelProps } from "./types";

export const CalendarPanel = (_props: PanelProps): null => null;
