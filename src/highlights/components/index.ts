export { HighlightGrid } from "./HighlightGrid";
export { HighlightsScreen } from "./HighlightsScreen";
