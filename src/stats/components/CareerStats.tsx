import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, EmptyState, Segmented, UnderlineTabs } from "@/components/ui";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import type { Career } from "../careers";
import { groupGames } from "../groups";
import type { LoggedGame } from "../loggedGames";
import type { Scope } from "../scope";
import { MilestonesTab } from "./MilestonesTab";
import { OpponentsTab } from "./OpponentsTab";
import { OverviewTab } from "./OverviewTab";
import { RecordsTab } from "./RecordsTab";
import { SeasonStepper } from "./SeasonStepper";
import type { AchievementsSlot } from "./slots";

const choicesOf = <Label extends string>(...labels: Label[]): { value: Label; label: Label }[] =>
  labels.map((label) => ({ value: label, label }));

const SPANS = choicesOf("Career", "Season");
const TABS = choicesOf("Overview", "Records", "Milestones", "Opponents");

function NoSeasons({ career }: { career: Career }): ReactElement {
  const navigation = useNavigation();
  const { team } = career.games.at(-1) as LoggedGame;
  return (
    <EmptyState
      icon="calendar-outline"
      title="These games aren't in a season"
      message="Give your team a season that covers their dates, and its stats will show here."
    >
      <Button label={`Open ${team.name}`} onPress={() => navigation.navigate("Team", { teamId: team.id })} />
    </EmptyState>
  );
}

/** One sport and role, over its career or one season. */
export function CareerStats({ career, Achievements }: { career: Career } & AchievementsSlot): ReactElement {
  const tables = useTables();
  const { isTablet } = useViewport();
  const [span, setSpan] = useState<(typeof SPANS)[number]["value"]>("Career");
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("Overview");
  const [seasonId, setSeasonId] = useState<string>();

  const seasons = groupGames(tables, career.games, "season");
  const chosen =
    span === "Season" ? (seasons.find(({ key }) => key === seasonId) ?? seasons.at(-1)) : undefined;
  const scope: Scope = {
    career,
    season: tables.season.get(chosen?.key ?? ""),
    games: (chosen ?? career).games,
  };
  const half = isTablet ? "flex-1" : undefined;
  return (
    <View className="-mt-1 gap-3">
      <View className={isTablet ? "flex-row items-center gap-6" : "gap-2.5"}>
        <View className={half}>
          <Segmented label="Span" choices={SPANS} value={span} onChange={setSpan} />
        </View>
        {(chosen || isTablet) && (
          <View className={half}>
            {chosen && <SeasonStepper seasons={seasons} chosen={chosen} onChange={setSeasonId} />}
          </View>
        )}
      </View>
      {span === "Season" && !chosen ? (
        <NoSeasons career={career} />
      ) : (
        <View className={tab === "Overview" ? "-mt-2 gap-3" : "-mt-2 gap-5"}>
          <UnderlineTabs label="Stats" choices={TABS} value={tab} onChange={setTab} />
          {tab === "Overview" && <OverviewTab scope={scope} seasons={chosen ? [chosen] : seasons} />}
          {tab === "Records" && <RecordsTab scope={scope} />}
          {tab === "Milestones" && (
            <MilestonesTab
              career={career}
              achievements={<Achievements games={scope.games} career={career} />}
            />
          )}
          {tab === "Opponents" && <OpponentsTab scope={scope} />}
        </View>
      )}
    </View>
  );
}
