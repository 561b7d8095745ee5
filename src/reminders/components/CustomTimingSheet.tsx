import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { CountField, FormSheet, Text } from "@/components/ui";
import { formatMinutes } from "@/lib/time";
import { MAX_TIMING_MIN } from "@/records";

type Props = { title: string; minutes: number; onSave: (minutes: number) => unknown; onClose: () => void };

const UNITS = ["Days", "Hours", "Minutes"] as const;

function problemWith(total: number): string | null {
  if (Number.isNaN(total)) return "Use whole numbers";
  return total > MAX_TIMING_MIN ? `Keep it to ${formatMinutes(MAX_TIMING_MIN)} or less` : null;
}

export function CustomTimingSheet({ title, minutes, onSave, onClose }: Props): ReactElement {
  const [parts, setParts] = useState<Record<(typeof UNITS)[number], number | null>>({
    Days: Math.floor(minutes / 1440) || null,
    Hours: Math.floor(minutes / 60) % 24 || null,
    Minutes: minutes % 60 || null,
  });
  const total = (parts.Days ?? 0) * 1440 + (parts.Hours ?? 0) * 60 + (parts.Minutes ?? 0);
  const problem = problemWith(total);
  return (
    <FormSheet
      title={title}
      unsaved={total !== minutes}
      saveLabel={problem ? "Save" : `Save ${formatMinutes(total)}`}
      onSave={() => problem === null && onSave(total)}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-3">
        {UNITS.map((unit) => (
          <CountField
            key={unit}
            label={unit}
            placeholder="0"
            value={parts[unit]}
            onChange={(value) => setParts({ ...parts, [unit]: value })}
            className="min-w-20 flex-1"
          />
        ))}
      </View>
      {problem ? (
        <Text variant="detail" tone="loss" role="alert">
          {problem}
        </Text>
      ) : null}
    </FormSheet>
  );
}
