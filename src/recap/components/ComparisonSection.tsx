import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Row, Rows, Section, Text } from "@/components/ui";
import { DASH } from "@/sports";
import { type LoggedGames, winLossOf, winLossText } from "@/stats";

import type { Comparison } from "../comparison";
import type { Review } from "../review";

function ComparisonRow({ label, before, now, change }: Comparison): ReactElement {
  const tone = change?.isBetter ? "win" : "muted";
  const trailing = (
    <View className="max-w-[50%] items-end">
      <Text variant="heading" capped>
        {now}
      </Text>
      {change && (
        <View className="flex-row items-center gap-0.5">
          <Icon name={change.rose ? "arrow-up" : "arrow-down"} tone={tone} size={13} />
          <Text variant="caption" weight="semibold" tone={tone}>
            {change.isBetter ? "Better" : change.rose ? "Up" : "Down"}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <Row title={label} detail={before === DASH ? "Not recorded then" : `Was ${before}`} trailing={trailing} />
  );
}

type Props = { games: LoggedGames; earlier: NonNullable<Review["earlier"]> };

const recordOf = (games: LoggedGames): string => winLossText(winLossOf(games)) ?? DASH;

export function ComparisonSection({ games, earlier }: Props): ReactElement {
  return (
    <Section label={`Compared with ${earlier.season.name}`}>
      <Rows>
        <ComparisonRow label="Record" before={recordOf(earlier.games)} now={recordOf(games)} change={null} />
        {earlier.comparisons.map((comparison, index) => (
          <ComparisonRow key={index} {...comparison} />
        ))}
      </Rows>
    </Section>
  );
}
