import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

type Props = { control: ReactElement; className?: string; children: ReactNode };

/** A few lines of text with a control beside them, or under them on a narrow screen and in large type. */
export function Prompt({ control, className, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={clsx("flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2", className)}>
      <View className={clsx("shrink grow gap-0.5", fontScale > 1.3 ? "basis-full" : "basis-[9rem]")}>
        {children}
      </View>
      {control}
    </View>
  );
}
