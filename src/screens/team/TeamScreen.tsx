import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { TeamCalendarRow } from "@/calendar/components";
import {
  BandCard,
  type Choice,
  DetailPage,
  EmptyState,
  Row,
  Rows,
  Section,
  UnderlineTabs,
} from "@/components/ui";
import { endOf, gamesOfTeam, startTimeOf } from "@/games";
import { GameLine, GamesByMonth } from "@/games/components";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import type { Game, Team } from "@/records";
import { useTables } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";
import { venueOf } from "@/venues";

import { AddGamesButton, AddGamesRows } from "../AddGames";
import { SeasonsPanel } from "./SeasonsPanel";
import { TeamHeadline } from "./TeamHeadline";

type Tab = "upcoming" | "past" | "seasons";

const GAME_TABS: Choice<Tab>[] = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];
const ALL_TABS: Choice<Tab>[] = [...GAME_TABS, { value: "seasons", label: "Seasons" }];

export function TeamScreen({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const { now } = useMoment();
  const { isTablet } = useViewport();
  const tables = useTables();
  const formats = useFormats();
  const games = gamesOfTeam(tables, team.id);
  const [chosenTab, setTab] = useState<Tab>(team.archived ? "past" : "upcoming");
  const tab = isTablet && chosenTab === "seasons" ? "upcoming" : chosenTab;
  const seasons = <SeasonsPanel team={team} />;

  const views: Record<Tab, { games: Game[]; empty: ReactElement }> = {
    upcoming: { games: games.filter((game) => endOf(game) > now), empty: <AddGamesRows teamId={team.id} /> },
    past: {
      games: games.filter((game) => endOf(game) <= now).reverse(),
      empty: (
        <EmptyState
          icon="time-outline"
          title="No past games"
          message="Games move here once they've been played."
        />
      ),
    },
    seasons: { games: [], empty: seasons },
  };

  const aside = (
    <View className="gap-3">
      <BandCard>
        <TeamHeadline team={team} />
      </BandCard>
      <Rows>
        <Row
          icon="create-outline"
          title="Edit team"
          onPress={() => navigation.navigate("TeamEditor", { teamId: team.id })}
        />
        {!team.archived && <TeamCalendarRow team={team} />}
      </Rows>
      {isTablet && (
        <View className="pt-3">
          <Section label="Seasons">{seasons}</Section>
        </View>
      )}
    </View>
  );

  return (
    <DetailPage
      title={team.name}
      subtitle={team.archived ? "Archived" : plural(games.length, "game")}
      action={<AddGamesButton teamId={team.id} />}
      scroll={false}
    >
      <GamesByMonth
        {...views[tab]}
        renderGame={(game) => (
          <GameLine
            game={game}
            detail={dotted(
              startTimeOf(game, formats),
              game.venueId !== team.defaultVenueId && venueOf(tables, game)?.name,
            )}
          />
        )}
        aside={aside}
        header={
          <UnderlineTabs
            label="Team"
            choices={isTablet ? GAME_TABS : ALL_TABS}
            value={tab}
            onChange={setTab}
          />
        }
      />
    </DetailPage>
  );
}
