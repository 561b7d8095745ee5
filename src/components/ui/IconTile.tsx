import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { type Tint, TINTS } from "./tints";

type Props = { icon: IconName; tint?: Tint; large?: boolean };

export function IconTile({ icon, tint = "brand", large = false }: Props): ReactElement {
  const size = large ? "h-16 w-16 rounded-card" : "h-10 w-10 rounded-control";
  return (
    <View className={clsx("items-center justify-center", size, TINTS[tint])}>
      <Icon name={icon} tone={tint} size={large ? 30 : 19} />
    </View>
  );
}
