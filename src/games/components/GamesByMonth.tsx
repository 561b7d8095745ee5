import type { ReactElement } from "react";

import { GroupedList } from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { groupBy } from "@/lib/lists";
import { plural } from "@/lib/text";
import type { Game } from "@/records";

import { dayOf } from "../facts";
import { GameLine } from "./GameLine";

type Props = {
  games: readonly Game[];
  renderGame?: (game: Game) => ReactElement;
  aside?: ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
};

const plainLine = (game: Game): ReactElement => <GameLine game={game} />;

/** A list of any number of games, in the order given, under the names of their months. */
export function GamesByMonth({ games, renderGame = plainLine, ...list }: Props): ReactElement {
  const formats = useFormats();
  const groups = [...groupBy(games, (game) => dayOf(game).slice(0, 7))].map(([month, items]) => ({
    key: month,
    label: formats.day(`${month}-01`, "monthAndYear"),
    note: plural(items.length, "game"),
    items,
  }));
  return <GroupedList {...list} groups={groups} keyOf={(game) => game.id} renderRow={renderGame} />;
}
