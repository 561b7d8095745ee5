import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AchievementsSection } from "@/achievements/components";
import { GonePage } from "@/components/ui";
import { SeasonReviewScreen } from "@/recap/components";
import { useTables } from "@/records/hooks";
import type { Selection } from "@/stats";
import { StatGamesScreen, StatsScreen } from "@/stats/components";

function SeasonReviewRoute({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const tables = useTables();
  const season = tables.season.get(route.params.seasonId);
  const team = season && tables.team.get(season.teamId);
  return season && team ? <SeasonReviewScreen team={team} season={season} /> : <GonePage what="season" />;
}

function StatGamesRoute({ route }: StaticScreenProps<Selection>): ReactElement {
  return <StatGamesScreen selection={route.params} />;
}

function StatsRoute(): ReactElement {
  return <StatsScreen Achievements={AchievementsSection} />;
}

export const statsRoutes = {
  SeasonReview: { screen: SeasonReviewRoute, linking: "seasons/:seasonId" },
  StatGames: { screen: StatGamesRoute },
};

export const statsTab = { screen: StatsRoute, linking: "stats" };
