import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/ui";

type Props = { label: string; onPress?: () => void; children: ReactNode };

/** A graphic that a screen reader gives as one sentence. With `onPress` it is a button. */
export function Described({ label, onPress, children }: Props): ReactElement {
  const graphic = (
    <View accessible={!onPress} role="img" aria-label={label}>
      {children}
    </View>
  );
  return onPress ? (
    <Touchable label={null} onPress={onPress}>
      {graphic}
    </Touchable>
  ) : (
    graphic
  );
}
