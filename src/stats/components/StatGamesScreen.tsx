import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { BandCard, DetailPage, EmptyState, Segmented, Text } from "@/components/ui";
import { GameLine, GamesByMonth } from "@/games/components";
import { dotted } from "@/lib/text";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";
import type { Sport } from "@/sports";

import { countsTowards, figureOf, isRate, type Measure } from "../figures";
import { knownHeadlines } from "../headline";
import { loggedAmong, type LoggedGames } from "../loggedGames";
import { select, type Selection } from "../selection";
import { figureNote, figureText, formulaText, gameValueText, outcomeText, recordedText } from "../wording";
import { RowFigure } from "./FigureRow";
import { FigureTiles } from "./FigureTiles";
import { RecordCard } from "./RecordCard";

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

/** A game with its value of one stat or rate. */
function MeasuredGameLine({ game, measure }: { game: Game; measure: Measure }): ReactElement {
  const [logged] = loggedAmong(useTables(), [game]);
  return (
    <GameLine
      game={game}
      detail={logged && dotted(outcomeText(logged), logged.team.name)}
      trailing={logged && <RowFigure figure={gameValueText(measure, logged)} />}
    />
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
  const [wantsBlanks, setWantsBlanks] = useState(false);
  const counted = measure ? games.filter((logged) => countsTowards(measure, logged)) : games;
  const blanks = measure ? games.filter((logged) => !countsTowards(measure, logged)) : [];
  const listed = wantsBlanks && blanks.length > 0 ? blanks : counted;

  const summary =
    career && measure && !selection.bestOnly ? (
      <MeasureCard measure={measure} games={games} sport={career.sport} />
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
