import type { ReactElement } from "react";
import { View } from "react-native";

import { DateStamp, Icon, Pill, Text, Touchable } from "@/components/ui";
import { useFormats, useToday } from "@/lib/hooks";
import { partsOf } from "@/lib/time";

import type { RowText } from "../wording";

type Props = RowText & { confidence: "High" | "Low" | null; onEdit: (() => void) | null };

export function RowFace({ day, title, facts, changes, log, hint, confidence, onEdit }: Props): ReactElement {
  const formats = useFormats();
  const thisYear = partsOf(useToday()).year;
  const { year = thisYear, date = "?" } = day ? partsOf(day) : {};
  const month = day ? formats.day(day, "month") : "Date";
  const face = (
    <View className="min-h-16 flex-row items-center gap-3 py-2.5 pr-4">
      <View className="items-center">
        <DateStamp above={month} date={date} />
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
  if (!onEdit) return <View className="flex-1">{face}</View>;

  // In the order shown, so that voice control finds the row by its words.
  const stamp = [month, date, year !== thisYear && year].filter(Boolean).join(" ");
  const words = [
    `Edit ${stamp}`,
    title,
    confidence,
    ...changes.map(({ before, after }) => `${before} → ${after}`),
    facts,
    log,
    hint,
  ];
  return (
    <Touchable
      label={words.filter(Boolean).join(", ")}
      accessibilityHint={`${confidence} confidence`}
      onPress={onEdit}
      className="flex-1"
    >
      {face}
    </Touchable>
  );
}
