import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tint, TINTS } from "./tints";

type Props = { label: string; tint?: Tint; icon?: IconName; className?: string };

/** A small badge that can't be tapped. */
export function Pill({ label, tint = "brand", icon, className }: Props): ReactElement {
  return (
    <View className={clsx("flex-row items-center gap-1.5 rounded-full px-2.5 py-1", TINTS[tint], className)}>
      {icon && <Icon name={icon} tone={tint} size={14} />}
      <Text variant="caption" weight="bold" tone={tint} className="shrink">
        {label}
      </Text>
    </View>
  );
}
