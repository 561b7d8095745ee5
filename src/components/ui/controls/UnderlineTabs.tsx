import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "../Text";
import type { ChoiceProps } from "./choices";
import { Touchable } from "./Touchable";

export function UnderlineTabs<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View className="border-b border-line">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} className="flex-row gap-5">
          {choices.map((choice, index) => {
            const chosen = choice.value === value;
            return (
              <Touchable
                key={index}
                role="tab"
                label={choice.label}
                aria-selected={chosen}
                onPress={() => onChange(choice.value)}
                className={clsx(
                  "min-h-11 min-w-11 items-center justify-center border-b-2",
                  chosen ? "border-gold" : "border-transparent",
                )}
              >
                <Text variant="detail" weight="semibold" tone={chosen ? "gold" : "muted"}>
                  {choice.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
