import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui";
import { dayOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { useTables } from "@/records/hooks";

import { barsByGame, barsBySeason } from "../charts";
import type { Measure } from "../figures";
import { groupGames } from "../groups";
import type { LoggedGames } from "../loggedGames";
import { gameNoun } from "../wording";
import { ChartCard } from "./ChartCard";

type Props = { games: LoggedGames; measures: readonly Measure[]; onOpen?: (measure: Measure) => void };

/** With no more bars than this, each has room for its date. */
const DATED_BARS = 4;

/** Charts by game and by season, of whichever figure is chosen. */
export function Trends({ games, measures, onOpen }: Props): ReactElement | null {
  const formats = useFormats();
  const seasons = groupGames(useTables(), games, "season");
  const [chosenKey, setChosenKey] = useState<string>();
  const measure = measures.find(({ key }) => key === chosenKey) ?? measures[0];
  if (!measure) return null;

  const byGame = barsByGame(measure, games);
  const dates = games.slice(-byGame.length).map(({ game }) => formats.day(dayOf(game), "short"));
  const isDated = byGame.length <= DATED_BARS;
  const open = onOpen && (() => onOpen(measure));
  return (
    <View className="gap-3">
      <ChartCard
        title={`${measure.label} by ${gameNoun(games[0]?.sport)[0]}`}
        bars={isDated ? byGame.map((bar, index) => ({ ...bar, label: dates[index] })) : byGame}
        ends={isDated ? [] : [...dates.slice(0, 1), ...dates.slice(-1)]}
        onPress={open}
      />
      {measures.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-my-1">
          <View role="radiogroup" aria-label="Stat to chart" className="flex-row gap-2">
            {measures.map(({ key, label }) => (
              <Chip
                key={key}
                label={label}
                selected={key === measure.key}
                onPress={() => setChosenKey(key)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      {seasons.length > 1 && (
        <ChartCard
          title={`${measure.label} by season`}
          bars={barsBySeason(measure, seasons)}
          onPress={open}
        />
      )}
    </View>
  );
}
