import type { ReactElement } from "react";

import { GameLine } from "@/games/components";
import { dotted } from "@/lib/text";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";

import type { Measure } from "../figures";
import { loggedAmong } from "../loggedGames";
import { gameValueText, outcomeText } from "../wording";
import { RowFigure } from "./FigureRow";

/** A game with its value of one stat or rate. */
export function MeasuredGameLine({ game, measure }: { game: Game; measure: Measure }): ReactElement {
  const [logged] = loggedAmong(useTables(), [game]);
  return (
    <GameLine
      game={game}
      detail={logged && dotted(outcomeText(logged), logged.team.name)}
      trailing={logged && <RowFigure figure={gameValueText(measure, logged)} />}
    />
  );
}
