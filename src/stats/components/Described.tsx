import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/ui";

type Props = { label: string; onPress?: () => void; children: ReactNode };

/** A graphic that a screen reader gives as one sentence. With `onPress` it is a button. */
export function Described({ label, onPress, children }: Props): ReactElement {
  return onPress ? (
    <Touchable label={label} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {children}
    </View>
  );
}
