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

type Props = { kind: StreakKind; streak: Streak; career?: Career; running?: boolean };

export function StreakRow({ kind, streak, career, running = false }: Props): ReactElement {
  const formats = useFormats();
  const openGames = useOpenGames();
  const hasGaps = streak.games.length > streak.length;
  return (
    <FigureRow
      icon={running ? "flame" : "flame-outline"}
      tint={running ? "gold" : "brand"}
      title={dotted(kind.name, kind.team?.name)}
      detail={(hasGaps ? `${streakText(streak)}\n` : "") + datesText(streak.games, formats)}
      figure={String(streak.length)}
      onPress={() => openGames(streakSelection(kind, streak, career))}
    />
  );
}
