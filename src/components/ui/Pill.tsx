import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/theme/hooks";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tint, TINTS } from "./tints";

type Props = {
  label: string;
  tint?: Tint;
  icon?: IconName;
  /** For a pill that lies on its own tint. */
  outlined?: boolean;
  className?: string;
};

/** A small badge that can't be tapped. */
export function Pill({ label, tint = "brand", icon, outlined, className }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      className={clsx("flex-row items-center gap-1.5 rounded-full px-2.5 py-1", TINTS[tint], className)}
      style={outlined && { borderWidth: 1, borderColor: palette[tint] }}
    >
      {icon && <Icon name={icon} tone={tint} size={14} />}
      <Text variant="caption" weight="bold" tone={tint} className="shrink">
        {label}
      </Text>
    </View>
  );
}
