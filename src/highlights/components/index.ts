export { GameHighlights } from "./GameHighlights";
export { HighlightField } from "./HighlightField";
export { HighlightGrid } from "./HighlightGrid";
export { HighlightsScreen } from "./HighlightsScreen";
