import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card, Chip, Chips, Icon, Text } from "@/components/ui";
import type { Choice } from "@/glance";

import type { SurfaceProps } from "./Widget";

export function Voice({ game, empty, onChoose }: SurfaceProps): ReactElement {
  const [answer, setAnswer] = useState<string | null>(null);

  function say(value?: Choice["value"]): void {
    if (value) onChoose(value);
    setAnswer(game?.answers[value ?? game.availability] ?? `${empty.title}\n${empty.detail}`);
  }

  return (
    <Card>
      <Chips>
        <Chip label="Next game" onPress={() => say()} />
        <Chip label="I'm in" onPress={() => say("in")} />
        <Chip label="I'm out" onPress={() => say("out")} />
      </Chips>
      <View className="flex-row items-center gap-3 rounded-control bg-well p-3">
        <Icon name="mic-outline" tone="brand" />
        <Text role="status" variant="detail" tone={answer ? "ink" : "muted"} className="flex-1">
          {answer ?? "Tap a phrase to say it."}
        </Text>
      </View>
    </Card>
  );
}
