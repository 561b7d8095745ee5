import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { dayOf, RESULTS, scoreOf } from "@/games";
import { useFormats } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { featsOf, setScores } from "@/logs";
import { rolesOf } from "@/sports";
import { gameFigures, type LoggedGame } from "@/stats";

import { CardCrest, CardFigures, CardText } from "./cardParts";
import { ShareCard } from "./ShareCard";

/** Longer names would break up in the narrow columns beside the score. */
const fitsUnderCrest = (name: string): boolean => name.length <= 20 && !/\S{10}/.test(name);

function Side({ name, color, named }: { name: string; color?: string; named: boolean }): ReactElement {
  return (
    <View className="flex-1 items-center gap-2">
      <CardCrest name={name} color={color} />
      {named && (
        <CardText variant="detail" weight="semibold" className="max-w-full text-center">
          {name}
        </CardText>
      )}
    </View>
  );
}

function Ribbon({ label, gold = false }: { label: string; gold?: boolean }): ReactElement {
  return (
    <View className={clsx("max-w-full rounded-full px-4 py-1.5", gold ? "bg-gold-fill" : "bg-white")}>
      <CardText variant="label" tone="on-gold">
        {label}
      </CardText>
    </View>
  );
}

/** A game's score and stat line. Notes, the venue and the partner's name stay private. */
export function GameCard({ logged }: { logged: LoggedGame }): ReactElement {
  const formats = useFormats();
  const { game, log, team, sport } = logged;
  const feats = rolesOf(sport, team, log.roles).flatMap((role) => featsOf(role, logged));
  const score = scoreOf(log) ?? "vs";
  const namesFit = score.length <= 5 && [team.name, game.opponent].every(fitsUnderCrest);
  return (
    <ShareCard team={team} heading={formats.day(dayOf(game), "withYear")}>
      <View className="-mx-2 flex-row gap-1">
        <Side name={team.name} color={team.color} named={namesFit} />
        <View className="h-14 justify-center">
          <CardText variant={score.length > 5 ? "title" : score.length > 4 ? "figure" : "score"}>
            {score}
          </CardText>
        </View>
        <Side name={game.opponent} named={namesFit} />
      </View>
      {!namesFit && <CardText variant="strong">{`${team.name} vs ${game.opponent}`}</CardText>}
      <View className="flex-row flex-wrap justify-center gap-2">
        {log.result && (
          <Ribbon label={dotted(RESULTS[log.result].name, log.decidedIn && sport.deciders[log.decidedIn])} />
        )}
        {feats.map((feat) => (
          <Ribbon key={feat} label={feat} gold />
        ))}
      </View>
      {log.sets.length > 0 && <CardText variant="heading">{setScores(log)}</CardText>}
      <CardFigures figures={gameFigures(logged)} />
    </ShareCard>
  );
}
