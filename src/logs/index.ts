export { type LogInput, putLog } from "./commands";
export { deriveResult } from "./result";
export { setScores, statLines } from "./summary";
