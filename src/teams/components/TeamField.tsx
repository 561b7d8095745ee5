import { type ReactElement, useState } from "react";

import { ChoiceField, Crest } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { QuickTeamEditor } from "./QuickTeamEditor";
import { teamChoices } from "./teamChoices";

type Props = { value: string | null; onChange: (teamId: string) => void; error?: string };

/** Picks one of the player's teams, or makes one on the way. */
export function TeamField(field: Props): ReactElement {
  const tables = useTables();
  const [adding, setAdding] = useState(false);
  const chosen = tables.team.get(field.value ?? "");
  const choices = teamChoices(tables, chosen);
  return (
    <>
      <ChoiceField
        {...field}
        label="Team"
        placeholder={choices.length > 0 ? "Choose a team" : "Add your team"}
        leading={chosen && <Crest name={chosen.name} color={chosen.color} size={28} />}
        choices={choices}
        add={{ label: "New team", onPress: () => setAdding(true) }}
      />
      {adding && (
        <QuickTeamEditor onSaved={({ id }) => field.onChange(id)} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
