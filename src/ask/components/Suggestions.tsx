import type { ReactElement } from "react";
import { View } from "react-native";

import {
  BandCard,
  Card,
  Columns,
  EmptyState,
  Icon,
  type IconName,
  Row,
  Rows,
  Section,
  Text,
} from "@/components/ui";
import { useMoment } from "@/lib/hooks";
import { plural } from "@/lib/text";
import { useTables } from "@/records/hooks";
import { loggedGames } from "@/stats";
import { FirstSteps } from "@/stats/components";

import { type Suggestion, suggestionsFor } from "../suggestions";
import { Scroller } from "./Scroller";

const ICONS: Record<Suggestion["topic"], IconName> = {
  stats: "stats-chart-outline",
  bests: "trophy-outline",
  trend: "trending-up-outline",
  milestone: "flag-outline",
  opponent: "shield-outline",
  people: "people-outline",
  streak: "flame-outline",
  schedule: "calendar-outline",
};

type Props = { onAsk: (question: string) => void };

function Questions({
  label,
  suggestions,
  onAsk,
}: Props & { label: string; suggestions: Suggestion[] }): ReactElement | null {
  return suggestions.length === 0 ? null : (
    <Section label={label}>
      <Rows>
        {suggestions.map(({ topic, question }) => (
          <Row
            key={question}
            icon={ICONS[topic]}
            tint={topic === "bests" || topic === "streak" ? "gold" : "brand"}
            title={question}
            onPress={() => onAsk(question)}
          />
        ))}
      </Rows>
    </Section>
  );
}

function Invitation({ games }: { games: number }): ReactElement {
  return (
    <BandCard>
      <View className="gap-1">
        <Text variant="label" tone="gold">
          {plural(games, "game")} in the book
        </Text>
        <Text variant="headline">Ask it your way</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name="lock-closed" tone="gold" size={14} />
        <Text variant="detail" className="flex-1">
          Answered on this device, from your logs.
        </Text>
      </View>
    </BandCard>
  );
}

function NothingLogged(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="Log a game, then ask away"
        message="“When did I last score?” “What's our record?” The answers come from your own logs, on this device."
      >
        <FirstSteps />
      </EmptyState>
    </Card>
  );
}

/** The screen before a question, with some that the player's own games can answer. */
export function Suggestions({ onAsk }: Props): ReactElement {
  const tables = useTables();
  const { own, team } = suggestionsFor(tables, useMoment().now);
  const { length } = loggedGames(tables);
  const ofTeams = <Questions label="About your teams" suggestions={team} onAsk={onAsk} />;
  return (
    <Scroller>
      {length > 0 ? <Invitation games={length} /> : <NothingLogged />}
      {length > 0 ? (
        <Columns first={<Questions label="About you" suggestions={own} onAsk={onAsk} />} second={ofTeams} />
      ) : (
        ofTeams
      )}
    </Scroller>
  );
}
