import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { attempt, FormSheet } from "@/components/ui";
import type { Team } from "@/records";
import { useCore } from "@/records/hooks";

import { saveTeam } from "../commands";
import { useTeamForm } from "../hooks";
import { IdentityFields } from "./IdentityFields";

type Props = { name?: string; onSaved: (team: Team) => void; onClose: () => void };

/** Makes a team in the middle of something else, such as an import. */
export function QuickTeamEditor({ name = "", onSaved, onClose }: Props): ReactElement {
  const core = useCore();
  const { control, handleSubmit } = useTeamForm(undefined, ({ team }) => ({ team: { ...team, name } }));
  const { isDirty } = useFormState({ control });

  const save = handleSubmit((values) =>
    attempt(
      saveTeam(core, values).then(({ result }) => {
        onClose();
        onSaved(result);
      }),
    ),
  );

  return (
    <FormSheet
      title="Your team"
      message="A name and a sport are enough for now."
      unsaved={isDirty}
      saveLabel="Save team"
      onSave={save}
      onClose={onClose}
    >
      <IdentityFields control={control} />
    </FormSheet>
  );
}
