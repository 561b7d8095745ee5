import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { usePalette } from "@/theme/hooks";

const PIECES = 44;
const GOLDEN_ANGLE = 2.39996;
const FALL = 150;

type PieceProps = { index: number; color: string; progress: SharedValue<number> };

function Piece({ index, color, progress }: PieceProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const reach = 90 + ((index * 37) % 100);
  const motion = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = 60 + (reach - 60) * (1 - (1 - time) ** 5);
    return {
      opacity: Math.min(1, time * 30, (1 - time) * 3),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL * time * time },
        { rotate: `${angle + time * ((index % 7) - 3) * 3}rad` },
      ],
    };
  });
  const shape = index % 3 === 0 ? { height: 7, borderRadius: 4 } : { height: 13, borderRadius: 2 };
  return (
    <Animated.View style={[{ position: "absolute", width: 7, backgroundColor: color }, shape, motion]} />
  );
}

/** Confetti from around a card's medal, once, unless the device asks for less motion. */
export function Burst(): ReactElement | null {
  const palette = usePalette();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(200, withTiming(1, { duration: 1800, easing: Easing.linear })));
  }, [progress]);
  if (useReducedMotion()) return null;
  const colorOf = (index: number): string =>
    index % 2 === 0 ? palette["gold-fill"] : index % 4 === 1 ? palette.white : palette.brand;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center overflow-hidden pt-32">
      <View>
        {Array.from({ length: PIECES }, (_, index) => (
          <Piece key={index} index={index} color={colorOf(index)} progress={progress} />
        ))}
      </View>
    </View>
  );
}
