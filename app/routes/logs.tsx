import type { ReactElement } from "react";

import { HighlightsScreen } from "@/highlights/components";
import { LogGameScreen } from "@/logs/components";
import { CustomSportsScreen } from "@/sports/components";

import { type GameRouteProps, WithGame } from "./WithGame";

function LogGameRoute({ route }: GameRouteProps): ReactElement {
  return <WithGame gameId={route.params.gameId} screen={LogGameScreen} />;
}

export const logRoutes = {
  LogGame: { screen: LogGameRoute, linking: "games/:gameId/log" },
  Highlights: { screen: HighlightsScreen, linking: "highlights" },
  CustomSports: { screen: CustomSportsScreen, linking: "custom-sports" },
};
