import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "./controls/Touchable";
import { Text } from "./Text";

type Props = {
  label: string;
  note?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

export function Section({ label, note, action, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" role="heading" className="shrink">
          {label}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
        {action && (
          <Touchable {...action} className="-my-3.5 min-h-11 min-w-11 items-end justify-center">
            <Text variant="detail" weight="bold" tone="brand">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
