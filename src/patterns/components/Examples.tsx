import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Rows, Section, Text, Touchable } from "@/components/ui";

import { EXAMPLES } from "../examples";

export function Examples({ onChoose }: { onChoose: (text: string) => void }): ReactElement {
  return (
    <Section label="Try one">
      <Rows>
        {EXAMPLES.map(({ kind, text }) => (
          <Touchable
            key={kind}
            label={`${kind}: ${text}`}
            onPress={() => onChoose(text)}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <View className="flex-1 gap-0.5">
              <Text variant="caption" weight="semibold" tone="brand">
                {kind}
              </Text>
              <Text>{text}</Text>
            </View>
            <Icon name="arrow-up-circle-outline" tone="muted" />
          </Touchable>
        ))}
      </Rows>
    </Section>
  );
}
