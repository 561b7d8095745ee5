import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { attemptWithUndo, ConfirmSheet, Row, Rows } from "@/components/ui";
import { changeGame, deleteGame } from "@/games";
import type { Game } from "@/records";
import { useCore, useTables } from "@/records/hooks";

export function RemoveGameRows({ game }: { game: Game }): ReactElement {
  const core = useCore();
  const navigation = useNavigation();
  const logged = useTables().log.has(game.id);
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    setConfirming(false);
    if (await attemptWithUndo(deleteGame(core, game.id), "Game deleted")) navigation.goBack();
  }

  return (
    <>
      <Rows>
        {!game.cancelled && !logged && (
          <Row
            icon="close-circle-outline"
            tint="gold"
            title="Cancel game"
            detail="Stays on the schedule, with no reminders"
            trailing={null}
            onPress={() => attemptWithUndo(changeGame(core, game.id, { cancelled: true }), "Game cancelled")}
          />
        )}
        <Row
          icon="trash-outline"
          tint="loss"
          title="Delete game"
          trailing={null}
          onPress={() => setConfirming(true)}
        />
      </Rows>
      {confirming && (
        <ConfirmSheet
          title="Delete this game?"
          message={`The game against ${game.opponent} leaves your schedule${logged ? ", and its log and highlights go with it" : ""}.`}
          confirmLabel="Delete game"
          keepLabel="Keep game"
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
