import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GameCalendarRow } from "@/calendar/components";
import { Card, Columns, DetailPage, RoundButton, Row, Rows, Section } from "@/components/ui";
import { dayOf, endOf, isOpen, startTimeOf, teamOf } from "@/games";
import { Scoreboard } from "@/games/components";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { formatMinutes } from "@/lib/time";
import { GameLogSections } from "@/logs/components";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";
import { GameRemindersSection } from "@/reminders/components";
import { venueOf } from "@/venues";
import { VenueSection } from "@/venues/components";

import { GameDayControls } from "./GameDayControls";
import { MovedNotice } from "./MovedNotice";
import { NotesRow } from "./NotesRow";
import { RemoveGameRows } from "./RemoveGameRows";

export function GameScreen({ game }: { game: Game }): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const { now } = useMoment();
  const venue = venueOf(tables, game);
  const edit = (): void => navigation.navigate("GameEditor", { gameId: game.id });
  return (
    <DetailPage
      title={`vs ${game.opponent}`}
      subtitle={teamOf(tables, game).name}
      action={<RoundButton label="Edit game" icon="create-outline" onPress={edit} />}
    >
      <Columns
        first={
          <>
            <MovedNotice game={game} />
            <Card>
              <Scoreboard game={game} />
              <GameDayControls game={game} />
            </Card>
            <GameLogSections game={game} />
            <Section label="Details">
              <Rows>
                <Row
                  icon="time-outline"
                  title={formats.day(dayOf(game), "long")}
                  detail={dotted(
                    startTimeOf(game, formats),
                    formatMinutes(game.durationMin),
                    !venue && "No venue yet",
                  )}
                  onPress={edit}
                />
                <NotesRow game={game} />
                {isOpen(tables, game) && now < endOf(game) && <GameCalendarRow game={game} />}
              </Rows>
            </Section>
          </>
        }
        second={
          <>
            {venue && <VenueSection venue={venue} />}
            <GameRemindersSection game={game} />
            <RemoveGameRows game={game} />
          </>
        }
      />
    </DetailPage>
  );
}
