import { type Choice, Crest } from "@/components/ui";
import type { Tables, Team } from "@/records";

import { sportAndRole, teamsByName } from "../lookups";

/** The active teams, and the chosen one even if it is archived. */
export const teamChoices = (tables: Tables, chosen?: Team): Choice<string>[] =>
  teamsByName(tables)
    .filter((team) => !team.archived || team === chosen)
    .map((team) => ({
      value: team.id,
      label: team.name,
      detail: sportAndRole(tables, team),
      leading: <Crest name={team.name} color={team.color} />,
    }));
