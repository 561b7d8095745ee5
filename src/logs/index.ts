export { type LogInput, putLog } from "./commands";
export { deriveResult } from "./result";
export { featsOf, setScores } from "./summary";
