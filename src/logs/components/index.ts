export { GameLogSections } from "./GameLogSections";
export { LogGameScreen } from "./LogGameScreen";
