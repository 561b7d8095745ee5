export { doubtsOf } from "./doubts";
export type { Answers, Doubt, Proposal, ProposedGame, Question } from "./proposal";
export { listedNameOf } from "./sources";
