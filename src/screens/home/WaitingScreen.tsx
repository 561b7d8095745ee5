import type { ReactElement } from "react";

import { DetailPage, EmptyState } from "@/components/ui";
import { waitingGames } from "@/games";
import { GamesByMonth } from "@/games/components";
import { useMoment } from "@/lib/hooks";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";

import { WaitingLine } from "./WaitingLine";

export function WaitingScreen(): ReactElement {
  const { recent, older } = waitingGames(useTables(), useMoment().now);
  const games = [...recent, ...older];
  return (
    <DetailPage title="Waiting to be logged" subtitle={plural(games.length, "game")} scroll={false}>
      <GamesByMonth
        games={games}
        renderGame={(game) => <WaitingLine game={game} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All caught up"
            message="Every game you played is logged."
          />
        }
      />
    </DetailPage>
  );
}
