import type { HighlightServices } from "@/highlights";

export const highlightServices: HighlightServices = {};
