import type { Committed, Core, Team } from "@/records";
import { sportById } from "@/sports";

import { type Applied, applyImport } from "./apply";
import { columnsOf, proposePlan } from "./gameLogs/columns";
import type { Proposal } from "./proposal";

/** Saves every row that could be ticked, doubtful ones too, with the logs that its columns hold. Nothing is cancelled. */
export function acceptAll(core: Core, team: Team, proposal: Proposal): Promise<Committed<Applied>> {
  const sport = sportById(core.records.store.getState(), team.sportId);
  const logPlan = proposePlan(sport, team, columnsOf(proposal.games));
  return applyImport(
    core,
    { teamId: team.id, proposal, logPlan, addSeasons: true },
    ({ kind }) => kind !== "removed",
  );
}
