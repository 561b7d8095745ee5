import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text } from "react-native";

export function Wordmark({ small = false }: { small?: boolean }): ReactElement {
  const size = small ? "text-[20px] leading-[38px]" : "text-[28px] leading-[52px]";
  return (
    <Text allowFontScaling={false} className={clsx("px-0.5 font-script text-gold-fill", size)}>
      Laceup
    </Text>
  );
}
