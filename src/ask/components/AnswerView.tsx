import type { ReactElement } from "react";
import { View } from "react-native";

import { GroupedList, Pill, Reveal, Row, Rows, Section } from "@/components/ui";
import { GameLine, GamesByMonth } from "@/games/components";
import type { Game } from "@/records";
import { MeasuredGameLine } from "@/stats/components";

import type { Answer } from "../ask";
import { AnswerCard } from "./AnswerCard";
import { AnswerChart } from "./AnswerChart";

const OFFERS = { answer: "Ask next", empty: "Try instead", declined: "Try instead", choice: "Choose one" };

type Props = { answer: Answer; onAsk: (question: string) => void };

/** An answer, how its question was read, and the games behind it. */
export function AnswerView({ answer, onAsk }: Props): ReactElement {
  const { kind, chips, bars = [], offers = [], games = [], measure, ranked } = answer;
  const summary = (
    <Reveal style={{ gap: 12 }}>
      <AnswerCard answer={answer} />
      {chips.length > 0 && (
        <View
          accessible
          role="group"
          aria-label={`Read as: ${chips.join(", ")}`}
          className="flex-row flex-wrap gap-2"
        >
          {chips.map((chip) => (
            <Pill key={chip} label={chip} className="max-w-full" />
          ))}
        </View>
      )}
      {bars.length > 1 && <AnswerChart bars={bars} />}
      {offers.length > 0 && (
        <View className="pt-3">
          <Section label={OFFERS[kind]}>
            <Rows>
              {offers.map((offer) => (
                <Row key={offer} icon="chatbubble-outline" title={offer} onPress={() => onAsk(offer)} />
              ))}
            </Rows>
          </Section>
        </View>
      )}
    </Reveal>
  );
  const line = (game: Game): ReactElement =>
    measure ? (
      <MeasuredGameLine game={game} measure={measure} above={ranked ? "month" : "weekday"} />
    ) : (
      <GameLine game={game} />
    );

  if (games.length === 0) return <GamesByMonth games={games} header={summary} />;
  return ranked ? (
    <GroupedList
      groups={[{ key: "ranked", label: "In order", items: games }]}
      keyOf={({ id }) => id}
      renderRow={line}
      aside={summary}
    />
  ) : (
    <GamesByMonth games={games} renderGame={line} aside={summary} />
  );
}
