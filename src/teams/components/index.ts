export { SeasonEditor } from "./SeasonEditor";
export { TeamEditorScreen } from "./TeamEditorScreen";
export { TeamField } from "./TeamField";
export { TeamQuestion } from "./TeamQuestion";
