import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";
import { loggedAmong } from "@/stats";

import { GameCard } from "./GameCard";
import { ShareSheet } from "./ShareSheet";

/** Shows only for a logged game. */
export function ShareGameButton({ game }: { game: Game }): ReactElement | null {
  const [logged] = loggedAmong(useTables(), [game]);
  const [open, setOpen] = useState(false);
  if (!logged) return null;
  return (
    <>
      <Button small variant="tinted" icon="share-outline" label="Share game" onPress={() => setOpen(true)} />
      {open && (
        <ShareSheet
          title={`${logged.team.name} vs ${game.opponent}`}
          card={<GameCard logged={logged} />}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
