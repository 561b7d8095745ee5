import { type ReactElement, useState } from "react";

import { attemptWithUndo, ConfirmSheet, RoundButton } from "@/components/ui";
import { useCore } from "@/records/hooks";

import { deleteLog } from "../commands";

export function DeleteLogButton({
  gameId,
  onDeleted,
}: {
  gameId: string;
  onDeleted: () => void;
}): ReactElement {
  const core = useCore();
  const [confirming, setConfirming] = useState(false);

  async function remove(): Promise<void> {
    setConfirming(false);
    if (await attemptWithUndo(deleteLog(core, gameId), "Log deleted")) onDeleted();
  }

  return (
    <>
      <RoundButton label="Delete log" icon="trash-outline" onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title="Delete this log?"
          message="Its score and stats leave your totals. The game and its highlights stay."
          confirmLabel="Delete log"
          keepLabel="Keep log"
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
