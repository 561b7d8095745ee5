import type { ReactElement } from "react";
import { View } from "react-native";

import { Columns, Rows } from "@/components/ui";
import type { Tables } from "@/records";
import { useTables } from "@/records/hooks";

import { figureOf } from "../figures";
import type { Group } from "../groups";
import { chartedMeasures, headlineFigures } from "../headline";
import { useOpenGames } from "../hooks";
import { nearestMilestone } from "../milestones";
import { type Scope, winStreaksIn } from "../scope";
import { measureSelection, selectionOf } from "../selection";
import { FigureSection } from "./FigureSection";
import { FigureTiles } from "./FigureTiles";
import { GroupSection } from "./GroupSection";
import { LookBack } from "./LookBack";
import { MilestoneProgress } from "./MilestoneProgress";
import { RecordCard } from "./RecordCard";
import { Trends } from "./Trends";

const TILES = 4;

function winsInARow(tables: Tables, scope: Scope): string | undefined {
  const [latest, ...others] = winStreaksIn(tables, scope);
  const length = latest?.current?.length ?? 0;
  if (length < 2) return undefined;
  return `${length} wins in a row${others.length > 0 ? ` with ${latest?.team?.name}` : ""}`;
}

type Props = { scope: Scope; seasons: readonly Group[] };

export function OverviewTab({ scope, seasons }: Props): ReactElement {
  const tables = useTables();
  const openGames = useOpenGames();
  const { career, games } = scope;
  const { role } = career;
  const headline = headlineFigures(role, games);
  const tiles = headline.slice(0, TILES);
  const moreStats = role.stats
    .map((stat) => figureOf(stat, games))
    .filter((figure) => !tiles.includes(figure) && (figure.recorded > 0 || headline.includes(figure)));
  const nearest = nearestMilestone(role, career.games);
  return (
    <Columns
      first={
        <View className="gap-3">
          <RecordCard
            games={games}
            remark={winsInARow(tables, scope)}
            onPress={() => openGames(selectionOf(scope, "All games"))}
          />
          <FigureTiles scope={scope} figures={tiles} />
          <Trends
            games={games}
            measures={chartedMeasures(role, games)}
            onOpen={(measure) => openGames(measureSelection(scope, measure))}
          />
          {nearest && !scope.season && (
            <Rows>
              <MilestoneProgress brief career={career} milestones={nearest} />
            </Rows>
          )}
        </View>
      }
      second={
        <>
          {career.sport.hasDoubles && <GroupSection scope={scope} by="partner" />}
          <FigureSection label="More stats" scope={scope} figures={moreStats} />
          <FigureSection
            label="Rates"
            scope={scope}
            figures={role.rates.map((rate) => figureOf(rate, games))}
          />
          <LookBack seasons={seasons} />
        </>
      }
    />
  );
}
