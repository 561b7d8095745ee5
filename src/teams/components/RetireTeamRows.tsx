import { type ReactElement, useState } from "react";

import { attemptWithUndo, ConfirmSheet, Row, Rows } from "@/components/ui";
import { listOf, plural } from "@/lib/text";
import type { Tables, Team } from "@/records";
import { useCore, useTables } from "@/records/hooks";

import { deleteTeam } from "../commands";
import { holdingsOf } from "../lookups";

type Props = { team: Team; onArchive: (archived: boolean) => void; onDeleted: () => void };

function whatGoesWith(tables: Tables, team: Team): string {
  const { games, logs, photos } = holdingsOf(tables, team.id);
  if (games === 0) return "It has no games, so nothing else goes with it.";
  const held = listOf([plural(games, "game"), plural(logs, "log"), plural(photos, "photo")]);
  return `Its ${held} go with it, on all your devices. To keep its stats, archive it instead.`;
}

export function RetireTeamRows({ team, onArchive, onDeleted }: Props): ReactElement {
  const core = useCore();
  const tables = useTables();
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    setConfirming(false);
    if (await attemptWithUndo(deleteTeam(core, team.id), `${team.name} deleted`)) onDeleted();
  }

  return (
    <>
      <Rows>
        <Row
          icon="archive-outline"
          title={team.archived ? "Bring team back" : "Archive team"}
          detail={
            team.archived ? "Shows its games and reminders again" : "Keeps its stats, stops its reminders"
          }
          trailing={null}
          onPress={() => onArchive(!team.archived)}
        />
        <Row
          icon="trash-outline"
          tint="loss"
          title="Delete team"
          trailing={null}
          onPress={() => setConfirming(true)}
        />
      </Rows>
      {confirming && (
        <ConfirmSheet
          title={`Delete ${team.name}?`}
          message={whatGoesWith(tables, team)}
          confirmLabel="Delete team"
          keepLabel="Keep team"
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
