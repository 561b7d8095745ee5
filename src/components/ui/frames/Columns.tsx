import { clsx } from "clsx";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { useViewport } from "@/theme/hooks";

import { Reveal } from "./Reveal";

type Props = { first: ReactNode; second: ReactNode };

/** Side by side on a tablet, and one after the other on a phone. */
export function Columns({ first, second }: Props): ReactElement {
  const { isTablet } = useViewport();
  const column = isTablet ? { flex: 1, gap: 24 } : { gap: 24 };
  // The second column fades in later and is out of sight on a phone, so the tap that opens a screen skips it.
  const painted = useDeferredValue(true, false);
  return (
    <View className={clsx("gap-6", isTablet && "flex-row items-start")}>
      <Reveal style={column}>{first}</Reveal>
      <Reveal style={column} order={1}>
        {painted && second}
      </Reveal>
    </View>
  );
}
