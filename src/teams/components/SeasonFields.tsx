import type { ReactElement } from "react";

import { Bound, DayField, FieldPair, TextField } from "@/components/ui";

import type { TeamFieldsProps } from "../hooks";

export function SeasonFields({ control }: TeamFieldsProps): ReactElement {
  return (
    <>
      <Bound control={control} name="season.name">
        {(field) => <TextField {...field} label="Season name" autoCapitalize="words" />}
      </Bound>
      <FieldPair>
        <Bound control={control} name="season.startDate">
          {(field) => <DayField {...field} label="Starts" />}
        </Bound>
        <Bound control={control} name="season.endDate">
          {(field) => (
            <DayField {...field} label="Ends" placeholder="Not set" onClear={() => field.onChange(null)} />
          )}
        </Bound>
      </FieldPair>
    </>
  );
}
