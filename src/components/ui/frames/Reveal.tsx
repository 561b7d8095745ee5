import { type ReactElement, type ReactNode, useEffect } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

type Props = {
  /** Its place among the blocks that appear together. */
  order?: number;
  style?: ViewStyle;
  children: ReactNode;
};

/** Fades a block in as it rises. Reanimated skips the motion when the device asks for less. */
export function Reveal({ order = 0, style, children }: Props): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withDelay(order * 60, withTiming(1, { duration: 350, easing: Easing.out(Easing.cubic) })));
  }, [order, shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 16 }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
