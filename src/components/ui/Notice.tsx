import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tint, TINTS } from "./tints";

type Props = {
  title: string;
  message?: string;
  tint?: Tint;
  icon?: IconName;
  /** What the player can do about it. */
  children?: ReactNode;
};

/** A tinted banner: a question, a warning or a failure. */
export function Notice({
  title,
  message,
  tint = "gold",
  icon = "alert-circle",
  children,
}: Props): ReactElement {
  return (
    <View role="alert" className={clsx("gap-3 rounded-card p-4", TINTS[tint])}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} tone={tint} />
        <View className="flex-1 gap-1">
          <Text weight="bold" tone={tint}>
            {title}
          </Text>
          {message ? (
            <Text variant="detail" tone="ink">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
