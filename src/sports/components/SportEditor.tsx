import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";

import { attempt, attemptWithUndo, Bound, FormSheet, Rows, SwitchRow, TextField } from "@/components/ui";
import { listOf } from "@/lib/text";
import { useCore, useTables } from "@/records/hooks";

import { deleteSport, saveSport, teamsPlaying } from "../commands";
import { type SportForm, sportForm } from "../form";
import { StatDefsField } from "./StatDefsField";

type Props = { sport?: SportForm; onSaved?: (sportId: string) => void; onClose: () => void };

export function SportEditor({ sport, onSaved, onClose }: Props): ReactElement {
  const core = useCore();
  const tables = useTables();
  const [defaultValues] = useState<SportForm>(
    () => sport ?? { id: core.newId(), name: "", isSetBased: false, hasDoubles: false, statDefs: [] },
  );
  const { control, handleSubmit } = useForm({ resolver: zodResolver(sportForm(tables)), defaultValues });
  const { isDirty, errors } = useFormState({ control });
  const teams = teamsPlaying(tables, defaultValues.id);

  const save = handleSubmit(async (values) => {
    if (!(await attempt(saveSport(core, values)))) return;
    onClose();
    onSaved?.(values.id);
  });

  async function remove(): Promise<void> {
    if (await attemptWithUndo(deleteSport(core, defaultValues.id), `${defaultValues.name} deleted`))
      onClose();
  }

  return (
    <FormSheet
      title={sport ? "Edit sport" : "Custom sport"}
      message={teams.length > 0 ? `Played by ${listOf(teams)}, so it can't be deleted.` : undefined}
      unsaved={isDirty}
      saveLabel="Save sport"
      onSave={save}
      onDelete={sport && teams.length === 0 ? remove : undefined}
      onClose={onClose}
    >
      <Bound control={control} name="name">
        {(field) => <TextField {...field} label="Sport name" placeholder="Dodgeball" />}
      </Bound>
      <Bound control={control} name="statDefs">
        {(field) => (
          <StatDefsField
            {...field}
            saved={defaultValues.statDefs}
            errorAt={(place) => errors.statDefs?.[place]?.label?.message}
          />
        )}
      </Bound>
      <Rows>
        <Bound control={control} name="isSetBased">
          {({ value, onChange }) => (
            <SwitchRow
              title="Played in sets"
              detail="Log a score for each set"
              value={value}
              onChange={onChange}
            />
          )}
        </Bound>
        <Bound control={control} name="hasDoubles">
          {({ value, onChange }) => (
            <SwitchRow title="Doubles" detail="Log who your partner was" value={value} onChange={onChange} />
          )}
        </Bound>
      </Rows>
    </FormSheet>
  );
}
