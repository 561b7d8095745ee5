export type { Answers, Doubt, Proposal, ProposedGame, Question } from "./proposal";
