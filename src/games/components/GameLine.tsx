import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { DateStamp, Pill, Row, Text } from "@/components/ui";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { partsOf } from "@/lib/time";
import type { Game } from "@/records";
import { useTables } from "@/records/hooks";

import { dayOf, statusOf } from "../facts";
import { formerStart, startTimeOf } from "../wording";
import { badgeOf } from "./badge";

type Props = {
  game: Game;
  /** What stands over the date. The weekday suits a list that makes the month plain. */
  above?: "weekday" | "month";
  /** In place of the time and the team. */
  detail?: string;
  /** In place of the badge. */
  trailing?: ReactNode;
};

/** A game in any list. It opens the game. */
export function GameLine({ game, above = "weekday", detail, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  const tables = useTables();
  const formats = useFormats();
  const { now } = useMoment();
  const team = tables.team.get(game.teamId);
  const day = dayOf(game);
  const badge = badgeOf(tables, game, now);
  const facts = detail ?? dotted(startTimeOf(game, formats), team?.name);
  const movedFrom = statusOf(tables, game, now) === "changed" ? game.movedFrom : null;
  return (
    <Row
      title={`vs ${game.opponent}`}
      detail={
        movedFrom === null ? (
          facts
        ) : (
          <>
            <Text variant="detail" className="line-through">
              {formerStart(game, movedFrom, formats)}
            </Text>{" "}
            {facts}
          </>
        )
      }
      leading={
        <>
          <DateStamp above={formats.day(day, above)} date={partsOf(day).date} />
          <View className="-ml-0.5 h-9 w-1 rounded-full" style={{ backgroundColor: team?.color }} />
        </>
      }
      trailing={trailing ?? (badge && <Pill {...badge} />)}
      onPress={() => navigation.navigate("Game", { gameId: game.id })}
    />
  );
}
