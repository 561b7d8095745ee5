import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

import type { Bar } from "../charts";

const PLOT_HEIGHT = 84;
const FIGURE_HEIGHT = 22;
const ZERO_HEIGHT = 3;
const UNKNOWN_HEIGHT = 22;

/** Columns from a shared zero line, the best in gold and the unknown dotted. Its parent gives it in words. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const values = bars.map(({ value }) => value ?? 0);
  const [lowest, highest] = [Math.min(0, ...values), Math.max(0, ...values)];
  const scale = PLOT_HEIGHT / (highest - lowest || 1);
  const above = Math.max(UNKNOWN_HEIGHT, highest * scale) + FIGURE_HEIGHT;
  return (
    <View aria-hidden className="flex-row justify-center">
      {bars.map(({ key, value, text, label, best }) => {
        const height = value === null ? UNKNOWN_HEIGHT : Math.max(ZERO_HEIGHT, Math.abs(value) * scale);
        const fill = best ? "bg-gold-fill" : "bg-brand";
        return (
          <View key={key} className="max-w-[5rem] flex-1 gap-1.5">
            <View
              className="items-center justify-end"
              style={{ height: above, marginBottom: -lowest * scale }}
            >
              {value !== null && (
                <Text
                  variant="caption"
                  weight={best ? "bold" : "regular"}
                  tone={best ? "ink" : "muted"}
                  capped
                  numberOfLines={1}
                  className="shrink-0"
                >
                  {text}
                </Text>
              )}
              <View
                className={clsx(
                  "mt-0.5 w-3/4 max-w-10 rounded-[5px]",
                  value === null ? "border border-dotted border-muted" : fill,
                )}
                style={{ height, marginBottom: value !== null && value < 0 ? -height : 0 }}
              />
            </View>
            {label ? (
              <Text variant="caption" capped numberOfLines={3} className="text-center">
                {label}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
