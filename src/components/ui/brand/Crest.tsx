import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { initialsOf } from "@/lib/text";
import { usePalette } from "@/theme/hooks";

type Props = {
  name: string;
  /** Left out for an opponent. */
  color?: string;
  size?: number;
};

export function Crest({ name, color, size = 40 }: Props): ReactElement {
  const { opponent } = usePalette();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.33, backgroundColor: color ?? opponent }}
    >
      <Text allowFontScaling={false} className="font-bold text-white" style={{ fontSize: size * 0.35 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
