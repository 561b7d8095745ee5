import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Pill, Rows, Text } from "@/components/ui";

import type { StatFigure } from "../summary";

type Props = { figures: readonly StatFigure[]; feats: readonly string[]; rates: readonly string[] };

/** What was recorded in one role of one game, over what follows from it. */
export function StatLine({ figures, feats, rates }: Props): ReactElement {
  return (
    <Rows>
      <View
        className={clsx("flex-row flex-wrap gap-y-3 px-2 py-3.5", figures.length < 6 && "justify-center")}
      >
        {figures.map(({ stat, text }) => (
          <View
            key={stat.key}
            accessible
            role="group"
            aria-label={`${stat.label}: ${text}`}
            className={figures.length === 4 ? "w-1/4 min-w-[4rem] px-1" : "w-1/3 min-w-[4rem] px-1"}
          >
            <Text
              variant={figures.length === 4 ? "headline" : "title"}
              tone="brand"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {text}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
              {stat.label}
            </Text>
          </View>
        ))}
      </View>
      {feats.length + rates.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-2 p-3">
          {feats.map((feat) => (
            <Pill key={feat} label={feat} tint="gold" icon="star" />
          ))}
          {rates.map((rate) => (
            <Pill key={rate} label={rate} tint="muted" />
          ))}
        </View>
      )}
    </Rows>
  );
}
