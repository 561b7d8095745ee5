import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import type { ChoiceProps } from "./choices";
import { Touchable } from "./Touchable";

type Props<Value> = ChoiceProps<Value> & { className?: string };

/** A choice's icon shows only while it is chosen. */
export function Segmented<Value>({ label, choices, value, onChange, className }: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row flex-wrap rounded-control bg-brand-tint px-0.5", className)}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            className="min-h-12 grow px-0.5 py-1"
            style={{ minWidth: `${Math.floor(96 / choices.length)}%` }}
          >
            <View
              className={clsx(
                "grow flex-row items-center justify-center gap-1 rounded-[10px] px-1.5",
                chosen && "bg-brand",
              )}
            >
              {chosen && choice.icon && <Icon name={choice.icon} tone="on-brand" size={16} />}
              <Text variant="detail" weight="semibold" tone={chosen ? "on-brand" : "muted"}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
