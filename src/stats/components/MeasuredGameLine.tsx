import type { ComponentProps, ReactElement } from "react";

import { GameLine } from "@/games/components";
import { dotted } from "@/lib/text";
import { useTables } from "@/records/hooks";

import type { Measure } from "../figures";
import { loggedAmong } from "../loggedGames";
import { gameValueText, outcomeText } from "../wording";
import { RowFigure } from "./FigureRow";

type Props = Pick<ComponentProps<typeof GameLine>, "game" | "above"> & { measure: Measure };

/** A game with its value of one stat or rate. */
export function MeasuredGameLine({ game, measure, above }: Props): ReactElement {
  const [logged] = loggedAmong(useTables(), [game]);
  return (
    <GameLine
      game={game}
      above={above}
      detail={logged && dotted(outcomeText(logged), logged.team.name)}
      trailing={logged && <RowFigure figure={gameValueText(measure, logged)} />}
    />
  );
}
