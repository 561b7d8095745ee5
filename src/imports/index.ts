export { acceptAll } from "./accept";
export { applyImport } from "./apply";
export { asFirstImport } from "./entries";
export type { Answers, Doubt, Proposal, ProposedGame, Question } from "./proposal";
export { reviewOf } from "./review";
export { listedNameOf } from "./sources";
