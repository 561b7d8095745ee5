import { type Committed, type Core, type RecordInput, removeTeam, type Season, type Team } from "@/records";
import { sportById } from "@/sports";

import type { TeamForm } from "./form";

/** A role that the team's sport doesn't have becomes the sport's first. */
export const saveTeam = ({ records }: Core, { team, season }: TeamForm): Promise<Committed<Team>> =>
  records.commit((draft) => {
    const { roles } = sportById(draft.tables, team.sportId);
    const role = roles.find(({ id }) => id === team.role) ?? roles[0];
    draft.put("season", season);
    return draft.put("team", { ...team, role: role?.id ?? null });
  });

export const deleteTeam = ({ records }: Core, teamId: string): Promise<Committed> =>
  records.commit((draft) => removeTeam(draft, teamId));

export const saveSeason = ({ records }: Core, season: RecordInput<"season">): Promise<Committed<Season>> =>
  records.commit((draft) => draft.put("season", season));

/** Its games stay, since they belong to a season only by their dates. */
export const deleteSeason = ({ records }: Core, seasonId: string): Promise<Committed> =>
  records.commit((draft) => draft.remove("season", seasonId));
