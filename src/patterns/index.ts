export { NOTHING_KNOWN } from "./grammar/phrases";
export { proposeSchedule } from "./proposal";
