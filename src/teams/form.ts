import { z } from "zod";

import { dayAt } from "@/lib/time";
import { type Core, schemas, type Team } from "@/records";
import { TEAM_COLORS } from "@/theme";

import { currentSeason, suggestedSeason } from "./seasons";

/** A team is edited together with its current season. */
export const teamForm = z.object({ team: schemas.team, season: schemas.season });

export type TeamForm = z.input<typeof teamForm>;

/** The form for a team, or for a new one in a colour that no other team has yet. */
export function teamFormOf({ records, clock, newId }: Core, existing?: Team): TeamForm {
  const tables = records.store.getState();
  const today = dayAt(clock.now(), clock.region().zone);
  const taken = new Set([...tables.team.values()].map(({ color }) => color));
  const team = existing ?? {
    id: newId(),
    name: "",
    sportId: "",
    role: null,
    color: Object.values(TEAM_COLORS).find((color) => !taken.has(color)) ?? TEAM_COLORS.Blue,
    defaultVenueId: null,
    gameLengthMin: 60,
    regulation: null,
    createdAt: clock.now(),
  };
  const season = currentSeason(tables, team.id, today) ?? {
    id: newId(),
    teamId: team.id,
    ...suggestedSeason(today),
  };
  return { team, season };
}
