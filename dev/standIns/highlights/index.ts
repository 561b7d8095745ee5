import type { HighlightServices } from "@/highlights";

export const highlightStandIns: HighlightServices = {};
