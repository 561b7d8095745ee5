import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { attempt, Notice } from "@/components/ui";
import { formerStart, markViewed, statusOf } from "@/games";
import { useFormats, useMoment } from "@/lib/hooks";
import type { Game } from "@/records";
import { useCore, useTables } from "@/records/hooks";

/** Tells of a move that the player has not seen, and notes that they now have. It stays for this visit. */
export function MovedNotice({ game }: { game: Game }): ReactElement | null {
  const core = useCore();
  const formats = useFormats();
  const inFront = useIsFocused();
  const unseen = statusOf(useTables(), game, useMoment().now) === "changed";
  const [shown, setShown] = useState(unseen);
  if (unseen && !shown) setShown(true);

  useEffect(() => {
    if (unseen && inFront) void attempt(markViewed(core, game));
  }, [core, game, unseen, inFront]);

  if (!shown || game.movedFrom === null) return null;
  return (
    <Notice
      icon="swap-horizontal"
      title="This game has moved"
      message={`It was ${formerStart(game, game.movedFrom, formats)}.`}
    />
  );
}
