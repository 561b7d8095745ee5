import { PlayerError } from "@/lib/errors";
import { listOf } from "@/lib/text";
import type { Committed, Core, RecordOf, Tables } from "@/records";

import type { SportForm } from "./form";

export const teamsPlaying = ({ team }: Pick<Tables, "team">, sportId: string): string[] =>
  [...team.values()].filter((each) => each.sportId === sportId).map(({ name }) => name);

export const saveSport = ({ records }: Core, form: SportForm): Promise<Committed<RecordOf<"sport">>> =>
  records.commit((draft) => draft.put("sport", form));

export const deleteSport = ({ records }: Core, sportId: string): Promise<Committed> =>
  records.commit((draft) => {
    const teams = teamsPlaying(draft.tables, sportId);
    if (teams.length > 0) throw new PlayerError(`This sport is still played by ${listOf(teams)}.`);
    draft.remove("sport", sportId);
  });
