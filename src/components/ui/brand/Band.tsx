import { type ReactElement, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Pattern, Polygon, Rect } from "react-native-svg";

import { usePalette } from "@/theme/hooks";

type Props = {
  /** Cuts the lower edge on a slant, down to the page. */
  slanted?: boolean;
  /** In place of near-black. */
  color?: string;
};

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
          <Pattern
            id={stripes}
            width={20}
            height={20}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-45)"
          >
            <Rect width={2} height={20} fill={palette["gold-fill"]} fillOpacity={0.09} />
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
