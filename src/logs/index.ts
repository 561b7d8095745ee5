export { type LogInput, putLog } from "./commands";
export { distinctLabelOf } from "./labels";
export { deriveResult } from "./result";
export { featsOf, setScores } from "./summary";
