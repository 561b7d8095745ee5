import { clsx } from "clsx";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Crest, Pill, Text } from "@/components/ui";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import type { Moment } from "@/lib/time";
import type { Game, GameLog } from "@/records";
import { useTables } from "@/records/hooks";
import { type Sport, sportById } from "@/sports";
import { seasonOn } from "@/teams";

import { dayOf, teamOf } from "../facts";
import { numberInDay } from "../lists";
import { countdownTo, RESULTS, scoreOf, startTimeOf } from "../wording";

function standingOf(
  game: Game,
  log: GameLog | undefined,
  sport: Sport,
  moment: Moment,
): ComponentProps<typeof Pill> {
  if (game.cancelled) return { label: "Cancelled", tint: "loss", icon: "close-circle-outline" };
  if (!log) return { label: countdownTo(game, moment), tint: "gold", icon: "time-outline" };
  if (!log.result) return { label: "Logged", tint: "muted" };
  const { name, tint } = RESULTS[log.result];
  return { label: dotted(name, log.decidedIn && sport.deciders[log.decidedIn]), tint };
}

function Side({ name, color }: { name: string; color?: string }): ReactElement {
  return (
    <View className="w-[29%] items-center">
      <Crest name={name} color={color} size={52} />
    </View>
  );
}

/** Centred under its crest, or spreading towards the middle when it is long. */
function SideName({ name }: { name: string }): ReactElement {
  return (
    <Text variant="strong" capped numberOfLines={3} className="min-w-[29%] max-w-[54%] shrink text-center">
      {name}
    </Text>
  );
}

/** The two teams, with the start between them until there is a score. */
export function Scoreboard({ game }: { game: Game }): ReactElement {
  const tables = useTables();
  const formats = useFormats();
  const moment = useMoment();
  const team = teamOf(tables, game);
  const sport = sportById(tables, team.sportId);
  const log = tables.log.get(game.id);
  const score = log && scoreOf(log);
  const time = startTimeOf(game, formats) ?? "";
  const [digits] = /\d+\D\d+/.exec(time) ?? [];
  const place = numberInDay(tables, game);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Pill {...standingOf(game, log, sport, moment)} />
        <Text variant="caption" className="shrink">
          {dotted(sport.name, place ? `Game ${place}` : seasonOn(tables, team.id, dayOf(game))?.name)}
        </Text>
      </View>
      <View className="-mb-2 flex-row">
        <Side name={team.name} color={team.color} />
        <View className="flex-1 items-center">
          <Text
            variant="figure"
            tone={game.cancelled ? "muted" : "brand"}
            capped
            className={clsx(game.cancelled && "line-through")}
          >
            {score ?? digits ?? "vs"}
          </Text>
          <Text variant="caption" capped className="text-center">
            {dotted(!score && time.replace(digits ?? "", "").trim(), formats.day(dayOf(game)))}
          </Text>
        </View>
        <Side name={game.opponent} />
      </View>
      <View className="flex-row justify-between gap-2">
        <SideName name={team.name} />
        <SideName name={game.opponent} />
      </View>
    </View>
  );
}
