import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme";
import { usePalette } from "@/theme/hooks";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: ColorName };

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "ink" }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
