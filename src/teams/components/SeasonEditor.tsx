import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { attempt, attemptWithUndo, FormSheet } from "@/components/ui";
import { useToday } from "@/lib/hooks";
import type { Season, Team } from "@/records";
import { useCore, useTables } from "@/records/hooks";

import { deleteSeason, saveSeason } from "../commands";
import { useTeamForm } from "../hooks";
import { followingSeason, seasonsOf } from "../seasons";
import { SeasonFields } from "./SeasonFields";

type Props = { team: Team; season?: Season; onClose: () => void };

export function SeasonEditor({ team, season, onClose }: Props): ReactElement {
  const core = useCore();
  const [latest] = seasonsOf(useTables(), team.id);
  const today = useToday();
  const { control, handleSubmit } = useTeamForm(team, () => ({
    season: season ?? { id: core.newId(), teamId: team.id, ...followingSeason(latest, today) },
  }));
  const { isDirty } = useFormState({ control });

  const save = handleSubmit(async (values) => {
    if (await attempt(saveSeason(core, values.season))) onClose();
  });

  async function remove({ id, name }: Season): Promise<void> {
    if (await attemptWithUndo(deleteSeason(core, id), `${name} deleted. Its games are kept.`)) onClose();
  }

  return (
    <FormSheet
      title={season ? "Edit season" : "New season"}
      message="Games fall into a season by their dates."
      unsaved={isDirty}
      saveLabel="Save season"
      onSave={save}
      onDelete={season && (() => remove(season))}
      onClose={onClose}
    >
      <SeasonFields control={control} />
    </FormSheet>
  );
}
