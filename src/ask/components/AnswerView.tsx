import type { ReactElement } from "react";
import { View } from "react-native";

import { Columns, GroupedList, Pill, Reveal, Row, Rows, Section } from "@/components/ui";
import { GameLine, GamesByMonth } from "@/games/components";
import type { Game } from "@/records";
import { MeasuredGameLine } from "@/stats/components";

import type { Answer } from "../ask";
import { AnswerCard } from "./AnswerCard";
import { AnswerChart } from "./AnswerChart";
import { Scroller } from "./Scroller";

const OFFERS = { answer: "Ask next", empty: "Try instead", declined: "Try instead", choice: "Choose one" };

type Props = { answer: Answer; onAsk: (question: string) => void };

function Summary({ answer }: Pick<Props, "answer">): ReactElement {
  const { chips, bars = [] } = answer;
  return (
    <View className="gap-3">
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
    </View>
  );
}

function Offers({ answer: { kind, offers = [] }, onAsk }: Props): ReactElement | null {
  return offers.length === 0 ? null : (
    <Section label={OFFERS[kind]}>
      <Rows>
        {offers.map((offer) => (
          <Row key={offer} icon="chatbubble-outline" title={offer} onPress={() => onAsk(offer)} />
        ))}
      </Rows>
    </Section>
  );
}

/** An answer, how its question was read, and the games behind it. */
export function AnswerView({ answer, onAsk }: Props): ReactElement {
  const { games = [], measure, ranked } = answer;
  const summary = <Summary answer={answer} />;
  const offers = <Offers answer={answer} onAsk={onAsk} />;
  if (games.length === 0)
    return (
      <Scroller>
        <Columns first={summary} second={offers} />
      </Scroller>
    );

  const aside = (
    <Reveal style={{ gap: 24 }}>
      {summary}
      {offers}
    </Reveal>
  );
  const line = (game: Game): ReactElement =>
    measure ? (
      <MeasuredGameLine game={game} measure={measure} above={ranked ? "month" : "weekday"} />
    ) : (
      <GameLine game={game} />
    );
  return ranked ? (
    <GroupedList
      groups={[{ key: "ranked", label: "In order", items: games }]}
      keyOf={({ id }) => id}
      renderRow={line}
      aside={aside}
    />
  ) : (
    <GamesByMonth games={games} renderGame={line} aside={aside} />
  );
}
