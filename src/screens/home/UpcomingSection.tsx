import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Rows, Section } from "@/components/ui";
import { dayOf } from "@/games";
import { GameLine } from "@/games/components";
import { useToday } from "@/lib/hooks";
import { daysBetween } from "@/lib/time";
import type { Game } from "@/records";
import { useViewport } from "@/theme/hooks";

import { AddGamesRows } from "../AddGames";

/** Past this many days, a weekday and a date no longer say which month is meant. */
const NEAR = 27;

/** The few games after the next one. */
export function UpcomingSection({ upcoming }: { upcoming: readonly Game[] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const shown = upcoming.slice(1, useViewport().isTablet ? 8 : 4);
  if (shown.length === 0) {
    return (
      <Section label={upcoming.length > 0 ? "Add more games" : "Add games"}>
        <AddGamesRows />
      </Section>
    );
  }
  const above = shown.every((game) => daysBetween(today, dayOf(game)) <= NEAR) ? "weekday" : "month";
  return (
    <Section
      label="Upcoming"
      action={{ label: `See all ${upcoming.length}`, onPress: () => navigation.navigate("Upcoming") }}
    >
      <Rows>
        {shown.map((game) => (
          <GameLine key={game.id} game={game} above={above} />
        ))}
      </Rows>
    </Section>
  );
}
