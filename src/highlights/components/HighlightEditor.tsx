import { type ReactElement, useState } from "react";

import { attempt, attemptWithUndo, FormSheet } from "@/components/ui";
import { useCore } from "@/records/hooks";

import { deleteHighlight, type HighlightEntry, isBlank, isSameEntry, saveHighlight } from "../commands";
import { HighlightField } from "./HighlightField";

type Props = { gameId: string; initial: HighlightEntry; onClose: () => void };

export function HighlightEditor({ gameId, initial, onClose }: Props): ReactElement {
  const core = useCore();
  const [entry, setEntry] = useState(initial);
  const isNew = isBlank(initial);

  async function save(): Promise<void> {
    if (await attempt(saveHighlight(core, gameId, entry))) onClose();
  }

  async function remove(): Promise<void> {
    if (await attemptWithUndo(deleteHighlight(core, entry.id), "Highlight deleted")) onClose();
  }

  return (
    <FormSheet
      title={isNew ? "New highlight" : "Edit highlight"}
      unsaved={!isSameEntry(entry, initial)}
      saveLabel="Save highlight"
      onSave={isBlank(entry) && !isNew ? remove : save}
      onDelete={isNew ? undefined : remove}
      onClose={onClose}
    >
      <HighlightField
        value={entry}
        onChange={(changes) => setEntry((latest) => ({ ...latest, ...changes }))}
      />
    </FormSheet>
  );
}
