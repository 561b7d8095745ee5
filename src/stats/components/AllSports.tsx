import type { ReactElement } from "react";
import { View } from "react-native";

import { Columns } from "@/components/ui";
import { dotted, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { DASH } from "@/sports";
import { SportIcon } from "@/sports/components";

import { type Career, careersOf } from "../careers";
import { groupGames } from "../groups";
import { knownHeadlines } from "../headline";
import { useOpenGames } from "../hooks";
import { loggedGames } from "../loggedGames";
import { winLossOf, winLossText } from "../results";
import { figurePhrase } from "../wording";
import { ChartCard } from "./ChartCard";
import { FigureRow } from "./FigureRow";
import { LookBack } from "./LookBack";
import { RecordCard } from "./RecordCard";
import { RowsSection } from "./RowsSection";
import type { AchievementsSlot } from "./slots";

const MOST_YEARS = 6;

type Props = AchievementsSlot & { onChoose: (careerId: string) => void };

export function AllSports({ Achievements, onChoose }: Props): ReactElement {
  const tables = useTables();
  const openGames = useOpenGames();
  const games = loggedGames(tables);
  const years = groupGames(tables, games, "year")
    .slice(-MOST_YEARS)
    .map(({ key, games: { length } }) => ({ key, label: key, value: length, text: String(length) }));
  const openAll = (): void => openGames({ title: "All games" });

  const renderCareer = (career: Career): ReactElement => (
    <FigureRow
      key={career.id}
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-control bg-brand-tint">
          <SportIcon sport={career.sport} />
        </View>
      }
      title={career.name}
      detail={dotted(...knownHeadlines(career.role, career.games, 2).map(figurePhrase))}
      figure={winLossText(winLossOf(career.games)) ?? DASH}
      note={plural(career.games.length, "game")}
      onPress={() => onChoose(career.id)}
    />
  );

  return (
    <Columns
      first={
        <>
          <RecordCard games={games} onPress={openAll} />
          <RowsSection label="Careers" items={careersOf(tables)} renderRow={renderCareer} />
          {years.length > 1 && <ChartCard title="Games by year" bars={years} onPress={openAll} />}
        </>
      }
      second={
        <>
          <Achievements games={games} />
          <LookBack seasons={groupGames(tables, games, "season")} />
        </>
      }
    />
  );
}
