export { GameEditorScreen } from "./GameEditorScreen";
export { GameLine } from "./GameLine";
export { GamesByMonth } from "./GamesByMonth";
export { InOutControl } from "./InOutControl";
export { OpponentField } from "./OpponentField";
export { Scoreboard } from "./Scoreboard";
