import { type ReactElement, useState } from "react";

import { attempt, FormSheet, Row, TextField } from "@/components/ui";
import { changeGame } from "@/games";
import type { Game } from "@/records";
import { useCore } from "@/records/hooks";

export function NotesRow({ game }: { game: Game }): ReactElement {
  const core = useCore();
  const [notes, setNotes] = useState<string | null>(null);
  const saved = game.notes ?? "";

  async function save(): Promise<void> {
    if (await attempt(changeGame(core, game.id, { notes }))) setNotes(null);
  }

  return (
    <>
      <Row
        icon="reader-outline"
        title="Notes"
        detail={saved || "Add a note for game day"}
        onPress={() => setNotes(saved)}
      />
      {notes !== null && (
        <FormSheet
          title="Game notes"
          unsaved={notes !== saved}
          saveLabel="Save notes"
          onSave={save}
          onClose={() => setNotes(null)}
        >
          <TextField
            label="Notes"
            placeholder="Dark jerseys, bring the pucks"
            multiline
            autoFocus
            value={notes}
            onChange={setNotes}
          />
        </FormSheet>
      )}
    </>
  );
}
