import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Bound, Field, Segmented, TextField } from "@/components/ui";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";
import { SportField } from "@/sports/components";

import type { TeamFieldsProps } from "../hooks";

/** The name, sport and role: all that a team needs to exist. */
export function IdentityFields({ control }: TeamFieldsProps): ReactElement {
  const { roles } = sportById(useTables(), useWatch({ control, name: "team.sportId" }));
  return (
    <>
      <Bound control={control} name="team.name">
        {(field) => (
          <TextField {...field} label="Team name" placeholder="Night Owls" autoCapitalize="words" />
        )}
      </Bound>
      <Bound control={control} name="team.sportId">
        {(field) => <SportField {...field} />}
      </Bound>
      {roles.length > 1 && (
        <Bound control={control} name="team.role">
          {({ value, onChange }) => (
            <Field label="Your position">
              <Segmented
                label="Your position"
                choices={roles.map(({ id, name }) => ({ value: id, label: name }))}
                value={(roles.find(({ id }) => id === value) ?? roles[0])?.id ?? null}
                onChange={onChange}
              />
            </Field>
          )}
        </Bound>
      )}
    </>
  );
}
