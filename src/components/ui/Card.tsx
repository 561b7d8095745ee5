import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { FLOATING_SHADOW } from "@/theme";

type Props = Omit<ViewProps, "style"> & {
  /** For a card that lies over the band. */
  floating?: boolean;
};

export function Card({ floating = false, className, ...rest }: Props): ReactElement {
  return (
    <View
      className={clsx("gap-3 rounded-card border border-line bg-card p-4", className)}
      style={floating ? { boxShadow: FLOATING_SHADOW } : undefined}
      {...rest}
    />
  );
}
