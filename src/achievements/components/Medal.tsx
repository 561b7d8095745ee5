import { clsx } from "clsx";
import { type ReactElement, useId } from "react";
import { Text, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

import { usePalette } from "@/theme/hooks";

type Props = { figure: string; size: number; quiet: boolean };

/** An achievement's number on a gold disc, or on a grey one when it is nothing to cheer. */
export function Medal({ figure, size, quiet }: Props): ReactElement {
  const palette = usePalette();
  const shine = useId();
  const metal = quiet ? palette.opponent : palette["gold-fill"];
  const fontSize = size * Math.min(0.42, 1.08 / figure.length);
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Defs>
            <LinearGradient id={shine} x1="0" y1="0" x2="0.8" y2="0.8">
              <Stop offset="0" stopColor={palette.white} stopOpacity={quiet ? 0.15 : 0.5} />
              <Stop offset="1" stopColor={palette.white} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Circle r={50} fill={metal} fillOpacity={0.28} />
          <Circle r={45} fill={metal} />
          <Circle r={45} fill={`url(#${shine})`} />
          <Circle r={40} fill="none" stroke={palette["on-gold"]} strokeOpacity={0.16} strokeWidth={0.8} />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        className={clsx("font-bold", quiet ? "text-white" : "text-on-gold")}
        style={{ fontSize }}
      >
        {figure}
      </Text>
    </View>
  );
}
