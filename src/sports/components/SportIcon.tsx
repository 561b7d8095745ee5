import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme";
import { usePalette } from "@/theme/hooks";

import type { Sport } from "../types";

type Props = { sport: Sport; size?: number; tone?: ColorName };

export function SportIcon({ sport, size = 22, tone = "brand" }: Props): ReactElement {
  const name = sport.icon as keyof typeof MaterialCommunityIcons.glyphMap;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
