import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Columns } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { formatStat } from "@/sports";

import { useOpenGames } from "../hooks";
import type { LoggedGame } from "../loggedGames";
import { personalRecords } from "../personalRecords";
import { type Scope, scoringStreaksIn, winStreaksIn } from "../scope";
import { selectionOf } from "../selection";
import { FigureRow } from "./FigureRow";
import { RowsSection } from "./RowsSection";
import { StreakRow } from "./StreakRow";

function BestGames({ scope }: { scope: Scope }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const openGames = useOpenGames();
  return (
    <RowsSection
      label={scope.season ? "Season bests" : "Personal records"}
      note="In one game"
      items={personalRecords(scope.career.role, scope.games)}
      first={5}
      whenEmpty="Add your stats when you log a game, and your best ones will show here."
      renderRow={({ stat, value, games }) => {
        const { game } = games[0] as LoggedGame;
        const isShared = games.length > 1;
        return (
          <FigureRow
            key={stat.key}
            icon="trophy-outline"
            tint="gold"
            title={stat.label}
            detail={dotted(`vs ${game.opponent}`, formats.day(dayOf(game), "short"))}
            figure={formatStat(stat, value)}
            note={isShared ? `${games.length} times` : null}
            onPress={() =>
              isShared
                ? openGames({
                    ...selectionOf(scope, `${stat.label}: best games`),
                    measureKey: stat.key,
                    bestOnly: true,
                  })
                : navigation.navigate("Game", { gameId: game.id })
            }
          />
        );
      }}
    />
  );
}

export function RecordsTab({ scope }: { scope: Scope }): ReactElement {
  const kinds = [...winStreaksIn(useTables(), scope), ...scoringStreaksIn(scope)];
  const streaks = (which: "current" | "best", label: string, whenEmpty?: string): ReactElement => (
    <RowsSection
      label={label}
      items={kinds.flatMap((kind) => {
        const streak = kind[which];
        return streak ? { kind, streak, running: !scope.season && streak === kind.current } : [];
      })}
      whenEmpty={whenEmpty}
      renderRow={(row) => (
        <StreakRow key={row.kind.team?.id ?? row.kind.name} career={scope.career} {...row} />
      )}
    />
  );
  return (
    <Columns
      first={<BestGames scope={scope} />}
      second={
        <>
          {!scope.season &&
            streaks("current", "Current streaks", "None running. The next game can start one.")}
          {streaks("best", "Best streaks", scope.season && "No streaks in this season.")}
        </>
      }
    />
  );
}
