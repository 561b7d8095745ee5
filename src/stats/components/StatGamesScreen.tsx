import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { BandCard, DetailPage, EmptyState, Segmented, Text } from "@/components/ui";
import { GamesByMonth } from "@/games/components";
import { dotted } from "@/lib/text";
import { useTables } from "@/records/hooks";
import type { Sport } from "@/sports";
import { useViewport } from "@/theme/hooks";

import { countsTowards, figureOf, isRate, type Measure } from "../figures";
import { knownHeadlines } from "../headline";
import type { LoggedGames } from "../loggedGames";
import { select, type Selection } from "../selection";
import { figureNote, figureText, formulaText, recordedText } from "../wording";
import { FigureTiles } from "./FigureTiles";
import { MeasuredGameLine } from "./MeasuredGameLine";
import { RecordCard } from "./RecordCard";
import { Trends } from "./Trends";

type MeasureProps = { measure: Measure; games: LoggedGames; sport: Sport };

function MeasureCard({ measure, games, sport }: MeasureProps): ReactElement {
  const figure = figureOf(measure, games);
  return (
    <BandCard>
      <View>
        <Text variant="label" tone="gold">
          {measure.label}
        </Text>
        <Text variant="figure">{figureText(figure)}</Text>
        <Text variant="detail" tone="ink">
          {dotted(figureNote(figure, sport), recordedText(figure, sport))}
        </Text>
        {isRate(measure) && <Text variant="detail">{formulaText(measure, games)}</Text>}
      </View>
    </BandCard>
  );
}

const NO_GAMES = (
  <EmptyState
    icon="create-outline"
    title="Nothing recorded yet"
    message="Games show here once their logs have it."
  />
);

/** The games behind a figure, the latest first, and for a stat those that it had to leave out. */
export function StatGamesScreen({ selection }: { selection: Selection }): ReactElement {
  const { subtitle, games, career, measure } = select(useTables(), selection);
  const { isTablet } = useViewport();
  const [wantsBlanks, setWantsBlanks] = useState(false);
  const counted = measure ? games.filter((logged) => countsTowards(measure, logged)) : games;
  const blanks = measure ? games.filter((logged) => !countsTowards(measure, logged)) : [];
  const listed = wantsBlanks && blanks.length > 0 ? blanks : counted;

  const summary =
    career && measure && !selection.bestOnly ? (
      <View className="gap-3">
        <MeasureCard measure={measure} games={games} sport={career.sport} />
        {isTablet && counted.length > 0 && <Trends games={games} measures={[measure]} />}
      </View>
    ) : (
      <View className="gap-3">
        <RecordCard games={games} />
        {career && selection.by && (
          <FigureTiles
            scope={{ career, games }}
            within={selection}
            figures={knownHeadlines(career.role, games, 2)}
          />
        )}
      </View>
    );
  const choices = [
    { value: false, label: `Recorded (${counted.length})` },
    { value: true, label: `Not recorded (${blanks.length})` },
  ];
  return (
    <DetailPage title={selection.title} subtitle={subtitle} scroll={false}>
      <GamesByMonth
        games={listed.map(({ game }) => game).reverse()}
        renderGame={measure && ((game) => <MeasuredGameLine game={game} measure={measure} />)}
        aside={summary}
        header={
          blanks.length > 0 ? (
            <Segmented
              label="Games to list"
              choices={choices}
              value={wantsBlanks}
              onChange={setWantsBlanks}
            />
          ) : undefined
        }
        empty={NO_GAMES}
      />
    </DetailPage>
  );
}
