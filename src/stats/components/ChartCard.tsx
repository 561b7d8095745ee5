import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";

import type { Bar } from "../charts";
import { BarChart } from "./BarChart";
import { Described } from "./Described";

type Props = {
  title: string;
  bars: readonly Bar[];
  /** Under the first and last bar. */
  ends?: readonly string[];
  onPress?: () => void;
};

const inWords = ({ label, value, text }: Bar): string =>
  [label?.replaceAll("\n", " "), value === null ? "not recorded" : text].filter(Boolean).join(": ");

export function ChartCard({ title, bars, ends = [], onPress }: Props): ReactElement {
  return (
    <Described label={`${title}: ${bars.map(inWords).join(", ")}`} onPress={onPress}>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="detail" weight="bold" tone="ink" className="shrink">
            {title}
          </Text>
          {bars.some(({ value }) => value === null) && <Text variant="caption">Dotted: not recorded</Text>}
        </View>
        <BarChart bars={bars} />
        {ends.length > 0 && (
          <View className="-mt-1.5 flex-row justify-between gap-3">
            {ends.map((end, index) => (
              <Text key={index} variant="caption" capped>
                {end}
              </Text>
            ))}
          </View>
        )}
      </Card>
    </Described>
  );
}
