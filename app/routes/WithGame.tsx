import type { StaticScreenProps } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";

import { GonePage } from "@/components/ui";
import { gameById } from "@/games";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";

export type GameRouteProps = StaticScreenProps<{ gameId: string }>;

type Props = { gameId: string; screen: ComponentType<{ game: Game }> };

/** Renders a screen for the game that a route names, or says that the game has gone. */
export function WithGame({ gameId, screen: Screen }: Props): ReactElement {
  const game = gameById(useTables(), gameId);
  return game ? <Screen key={game.id} game={game} /> : <GonePage what="game" />;
}
