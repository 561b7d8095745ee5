import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";

import { type SurfaceProps, SYMBOLS } from "./Widget";

/** The Control Center control and the Quick Settings tile. */
export function Control({ game, empty, onChoose }: SurfaceProps): ReactElement {
  const availability = game?.availability ?? "unknown";
  const isIn = availability === "in";
  return (
    <Touchable
      role="switch"
      aria-checked={isIn}
      label="Next game control"
      onPress={() => onChoose(isIn ? "out" : "in")}
      className="flex-1 justify-between rounded-card border border-line bg-card p-3"
    >
      <View
        className={clsx("h-11 w-11 items-center justify-center rounded-full", isIn ? "bg-brand" : "bg-well")}
      >
        <Icon name={SYMBOLS[availability]} size={22} tone={isIn ? "on-brand" : "ink"} />
      </View>
      <View>
        <Text variant="strong" numberOfLines={2}>
          {game?.versus ?? empty.title}
        </Text>
        <Text variant="caption">{game?.captions[availability] ?? empty.detail}</Text>
      </View>
    </Touchable>
  );
}
