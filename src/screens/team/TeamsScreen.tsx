import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, Crest, EmptyState, Reveal, RoundButton, Row, Rows, Section, TabPage } from "@/components/ui";
import { dayOf, startTimeOf, upcomingGames } from "@/games";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted, plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { activeTeams, sportAndRole, teamsByName } from "@/teams";
import { useViewport } from "@/theme/hooks";

import { TeamTile } from "./TeamTile";

export function TeamsScreen(): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const { isTablet } = useViewport();
  const upcoming = upcomingGames(tables, useMoment().now);
  const active = activeTeams(tables);
  const archived = teamsByName(tables).filter((team) => team.archived);
  const addTeam = (): void => navigation.navigate("TeamEditor");

  function nextFor(teamId: string): string {
    const game = upcoming.find((one) => one.teamId === teamId);
    return game
      ? dotted(formats.relativeDay(dayOf(game)), startTimeOf(game, formats), `vs ${game.opponent}`)
      : "No games coming up";
  }

  return (
    <TabPage title="Teams" action={<RoundButton label="New team" icon="add" onPress={addTeam} />}>
      {active.length === 0 ? (
        <EmptyState
          icon="shield-outline"
          title={archived.length > 0 ? "No active teams" : "No teams yet"}
          message="Add each team you play on, in any sport."
        >
          <Button icon="add" label="Add team" onPress={addTeam} />
        </EmptyState>
      ) : (
        <View className="-m-1.5 flex-row flex-wrap">
          {active.map((team, order) => (
            <View key={team.id} className={clsx("p-1.5", isTablet ? "w-1/2" : "w-full")}>
              <Reveal order={Math.min(order, 5)}>
                <TeamTile team={team} next={nextFor(team.id)} />
              </Reveal>
            </View>
          ))}
        </View>
      )}
      {archived.length > 0 && (
        <Section label="Archived">
          <Rows>
            {archived.map((team) => (
              <Row
                key={team.id}
                leading={<Crest name={team.name} color={team.color} />}
                title={team.name}
                detail={sportAndRole(tables, team)}
                onPress={() => navigation.navigate("Team", { teamId: team.id })}
              />
            ))}
          </Rows>
        </Section>
      )}
      <Section label="Where you play">
        <Rows>
          <Row
            icon="location-outline"
            title="Venues"
            detail={
              tables.venue.size > 0 ? plural(tables.venue.size, "venue") : "Addresses, notes and map pins"
            }
            onPress={() => navigation.navigate("Venues")}
          />
        </Rows>
      </Section>
    </TabPage>
  );
}
