import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";
import type { Bar } from "@/stats";
import { BarChart } from "@/stats/components";

/** Past these, the labels don't fit under columns. */
const MOST_COLUMNS = 3;
const LONGEST_LABEL = 24;

type Props = { bars: readonly Bar[] };

function BarRows({ bars }: Props): ReactElement {
  const longest = Math.max(...bars.map(({ value }) => Math.abs(value ?? 0))) || 1;
  return (
    <>
      {bars.map(({ key, label, value, text, best }) => (
        <View key={key} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="detail" tone="ink" className="shrink">
              {label}
            </Text>
            <Text variant="detail" tone="ink" weight="bold">
              {text}
            </Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-well">
            <View
              className={clsx(
                "h-full rounded-full",
                (value ?? 0) < 0 ? "bg-loss" : best ? "bg-gold-fill" : "bg-brand",
              )}
              style={{ width: `${(100 * Math.abs(value ?? 0)) / longest}%` }}
            />
          </View>
        </View>
      ))}
    </>
  );
}

export function AnswerChart({ bars }: Props): ReactElement {
  const fitsColumns =
    bars.length <= MOST_COLUMNS && bars.every(({ label = "" }) => label.length <= LONGEST_LABEL);
  const words = bars.map(({ label, value, text }) => `${label} ${value === null ? "not recorded" : text}`);
  return (
    <Card accessible role="img" aria-label={`Chart: ${words.join(", ")}`}>
      {fitsColumns ? <BarChart bars={bars} /> : <BarRows bars={bars} />}
    </Card>
  );
}
