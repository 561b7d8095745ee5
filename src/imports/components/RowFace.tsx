import type { ReactElement } from "react";
import { View } from "react-native";

import { DateStamp, Icon, Pill, Text } from "@/components/ui";
import { useFormats, useToday } from "@/lib/hooks";
import { partsOf } from "@/lib/time";

import type { RowText } from "../wording";

type Props = RowText & { confidence: "High" | "Low" | null };

export function RowFace({ day, title, facts, changes, log, hint, confidence }: Props): ReactElement {
  const formats = useFormats();
  const thisYear = partsOf(useToday()).year;
  const { year = thisYear, date = "?" } = day ? partsOf(day) : {};
  return (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5 pr-4">
      <View className="items-center">
        <DateStamp above={day ? formats.day(day, "month") : "Date"} date={date} />
        {year !== thisYear && <Text variant="caption">{year}</Text>}
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {confidence && (
            <Pill
              label={confidence}
              tint={confidence === "Low" ? "gold" : "win"}
              outlined={confidence === "Low"}
            />
          )}
        </View>
        {changes.map(({ before, after }, index) => (
          <View key={index} className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="detail" className="shrink line-through">
              {before}
            </Text>
            <Icon name="arrow-forward" tone="muted" size={13} />
            <Text variant="detail" weight="bold" tone="ink" className="shrink">
              {after}
            </Text>
          </View>
        ))}
        {facts ? <Text variant="detail">{facts}</Text> : null}
        {log ? (
          <Text variant="detail" weight="semibold" tone="brand">
            {log}
          </Text>
        ) : null}
        {hint ? (
          <Text variant="caption" className="pt-0.5">
            {hint}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
