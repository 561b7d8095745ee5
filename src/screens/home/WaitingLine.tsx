import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, Crest, Row } from "@/components/ui";
import { dayOf, numberInDay } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";
import { sportById } from "@/sports";

export function WaitingLine({ game }: { game: Game }): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const place = numberInDay(tables, game);
  const day = dotted(useFormats().relativeDay(dayOf(game)), place !== null && `Game ${place}`);
  const team = tables.team.get(game.teamId);
  return (
    <Row
      leading={team && <Crest name={team.name} color={team.color} />}
      title={`vs ${game.opponent}`}
      detail={dotted(day, place === null && team && sportById(tables, team.sportId).name)}
      onPress={() => navigation.navigate("Game", { gameId: game.id })}
      control={
        <Button
          small
          variant="gold"
          label="Log"
          spokenLabel={`Log the game against ${game.opponent}, ${day}`}
          onPress={() => navigation.navigate("LogGame", { gameId: game.id })}
        />
      }
    />
  );
}
