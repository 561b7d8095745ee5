import { type ReactElement, useState } from "react";

import { Button, ChoiceRows, Sheet } from "@/components/ui";
import { useTables } from "@/records/hooks";

import { QuickTeamEditor } from "./QuickTeamEditor";
import { teamChoices } from "./teamChoices";

type Props = { onChosen: (teamId: string) => void; onClose: () => void };

/** Asks whose games these are, and makes the team on the way if there is none. */
export function TeamQuestion({ onChosen, onClose }: Props): ReactElement {
  const choices = teamChoices(useTables());
  const [adding, setAdding] = useState(choices.length === 0);
  if (adding) return <QuickTeamEditor onSaved={({ id }) => onChosen(id)} onClose={onClose} />;
  return (
    <Sheet
      title="Whose games are these?"
      onClose={onClose}
      footer={<Button variant="secondary" icon="add" label="New team" onPress={() => setAdding(true)} />}
    >
      <ChoiceRows
        label="Team"
        choices={choices}
        value={null}
        onChange={(teamId) => {
          onClose();
          onChosen(teamId);
        }}
      />
    </Sheet>
  );
}
