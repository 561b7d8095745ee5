import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GameEditorScreen } from "@/games/components";
import { GameScreen, UpcomingScreen, WaitingScreen } from "@/screens";

import { type GameRouteProps, WithGame } from "./WithGame";

function GameRoute({ route }: GameRouteProps): ReactElement {
  return <WithGame gameId={route.params.gameId} screen={GameScreen} />;
}

function GameEditorRoute({
  route,
}: StaticScreenProps<{ gameId?: string; teamId?: string } | undefined>): ReactElement {
  const { gameId, teamId } = route.params ?? {};
  return gameId ? (
    <WithGame gameId={gameId} screen={GameEditorScreen} />
  ) : (
    <GameEditorScreen teamId={teamId} />
  );
}

export const gameRoutes = {
  Upcoming: { screen: UpcomingScreen, linking: "upcoming" },
  Waiting: { screen: WaitingScreen, linking: "waiting" },
  Game: { screen: GameRoute, linking: "games/:gameId" },
  GameEditor: { screen: GameEditorRoute, linking: "edit-game" },
};
