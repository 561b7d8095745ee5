export { entryOf, type HighlightEntry, isBlank, isSameEntry, putHighlights } from "./commands";
export { highlightsOf } from "./lists";
export { createPhotos, type HighlightServices, type Photos, type PictureRequest } from "./photos";
