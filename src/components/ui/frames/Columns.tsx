import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useViewport } from "@/theme/hooks";

import { Reveal } from "./Reveal";

type Props = { first: ReactNode; second: ReactNode };

/** Side by side on a tablet, and one after the other on a phone. */
export function Columns({ first, second }: Props): ReactElement {
  const { isTablet } = useViewport();
  const column = isTablet ? { flex: 1, gap: 24 } : { gap: 24 };
  return (
    <View className={clsx("gap-6", isTablet && "flex-row items-start")}>
      <Reveal style={column}>{first}</Reveal>
      <Reveal style={column} order={1}>
        {second}
      </Reveal>
    </View>
  );
}
