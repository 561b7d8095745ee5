import type { ReactElement } from "react";

import { DetailPage } from "@/components/ui";
import { upcomingGames } from "@/games";
import { GamesByMonth } from "@/games/components";
import { useMoment } from "@/lib/hooks";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { AddGamesButton, AddGamesRows } from "../AddGames";
import { NextGameCard } from "./NextGameCard";

export function UpcomingScreen(): ReactElement {
  const games = upcomingGames(useTables(), useMoment().now);
  const [next] = games;
  const { isTablet } = useViewport();
  return (
    <DetailPage
      title="Upcoming"
      subtitle={plural(games.length, "game")}
      action={<AddGamesButton />}
      scroll={false}
    >
      <GamesByMonth
        games={games}
        aside={isTablet && next ? <NextGameCard game={next} /> : undefined}
        empty={<AddGamesRows />}
      />
    </DetailPage>
  );
}
