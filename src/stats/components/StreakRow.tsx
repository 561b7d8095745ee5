import type { ReactElement } from "react";

import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";

import type { Career } from "../careers";
import { useOpenGames } from "../hooks";
import type { StreakKind } from "../scope";
import { streakSelection } from "../selection";
import { type Streak, streakText } from "../streaks";
import { datesText } from "../wording";
import { FigureRow } from "./FigureRow";

type Props = { kind: StreakKind; streak: Streak; career?: Career };

export function StreakRow({ kind, streak, career }: Props): ReactElement {
  const formats = useFormats();
  const openGames = useOpenGames();
  const isAlive = streak === kind.current;
  return (
    <FigureRow
      icon={isAlive ? "flame" : "flame-outline"}
      tint={isAlive ? "gold" : "brand"}
      title={dotted(kind.name, kind.team?.name)}
      detail={`${streakText(streak)}\n${datesText(streak.games, formats)}`}
      figure={String(streak.length)}
      onPress={() => openGames(streakSelection(kind, streak, career))}
    />
  );
}
