import { type ReactElement, useState } from "react";

import { ChoiceField } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { allSports } from "../catalogue";
import { SportEditor } from "./SportEditor";
import { SportIcon } from "./SportIcon";

type Props = { value: string; onChange: (sportId: string) => void; error?: string };

/** Picks a sport, or makes one on the way. */
export function SportField(field: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const choices = allSports(useTables()).map((sport) => ({
    value: sport.id,
    label: sport.name,
    leading: <SportIcon sport={sport} />,
  }));
  const leading = choices.find(({ value }) => value === field.value)?.leading;
  return (
    <>
      <ChoiceField
        {...field}
        label="Sport"
        placeholder="Choose a sport"
        choices={choices}
        leading={leading}
        add={{ label: "Custom sport", onPress: () => setAdding(true) }}
      />
      {adding && <SportEditor onSaved={field.onChange} onClose={() => setAdding(false)} />}
    </>
  );
}
