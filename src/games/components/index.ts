export { GameEditorScreen } from "./GameEditorScreen";
export { GameLine } from "./GameLine";
export { GamesByMonth } from "./GamesByMonth";
export { InOutControl } from "./InOutControl";
export { Scoreboard } from "./Scoreboard";
