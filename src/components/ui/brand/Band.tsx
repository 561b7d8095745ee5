import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Polygon, Rect } from "react-native-svg";

import { usePalette } from "@/theme/hooks";

type Props = {
  /** Cuts the lower edge on a slant, down to the page. */
  slanted?: boolean;
  /** In place of near-black. */
  color?: string;
};

/** The diagonal of a tile and of its neighbours' corners. iOS can't rotate a pattern, so they are drawn slanted. */
const STRIPES = "M-7 -7L35 35M-7 21L7 35M21 -7L35 7";

/** Gold pinstripes on near-black, filling its parent behind the content. */
export function Band({ slanted = false, color }: Props): ReactElement {
  const palette = usePalette();
  const stripes = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: color ?? palette.band }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={stripes} width={28} height={28} patternUnits="userSpaceOnUse">
            <Path d={STRIPES} stroke={palette["gold-fill"]} strokeOpacity={0.09} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${stripes})`} />
      </Svg>
      {slanted && (
        <View className="absolute inset-x-0 -bottom-px h-12">
          <Svg width="100%" height="100%" viewBox="0 0 100 48" preserveAspectRatio="none">
            <Polygon points="0,46 100,0 100,48 0,48" fill={palette.page} />
          </Svg>
        </View>
      )}
    </View>
  );
}
