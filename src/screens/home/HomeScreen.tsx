import type { ReactElement } from "react";

import { BandPage, Card, Columns, EmptyState } from "@/components/ui";
import { upcomingGames } from "@/games";
import { useMoment } from "@/lib/hooks";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { AddGamesButton } from "../AddGames";
import { FirstRun } from "./FirstRun";
import { NextGameCard } from "./NextGameCard";
import { UpcomingSection } from "./UpcomingSection";
import { WaitingSection } from "./WaitingSection";

export function HomeScreen(): ReactElement {
  const tables = useTables();
  const { isTablet } = useViewport();
  const upcoming = upcomingGames(tables, useMoment().now);
  if (tables.team.size === 0) return <FirstRun />;

  const [next] = upcoming;
  const list = <UpcomingSection upcoming={upcoming} />;
  const following = isTablet ? <Card floating>{list}</Card> : list;
  const waitingComesFirst = isTablet || upcoming.length < 2;
  const headline = next ? (
    <NextGameCard floating game={next} />
  ) : (
    <Card floating>
      <EmptyState
        icon="calendar-outline"
        title="No games coming up"
        message="Bring in your schedule, and your next game will be waiting here."
      />
    </Card>
  );
  return (
    <BandPage bandHeight={260} action={<AddGamesButton onBand />}>
      <Columns
        first={
          <>
            {headline}
            {waitingComesFirst ? <WaitingSection /> : following}
          </>
        }
        second={waitingComesFirst ? following : <WaitingSection />}
      />
    </BandPage>
  );
}
