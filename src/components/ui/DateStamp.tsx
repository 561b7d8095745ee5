import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";

type Props = { above: string; date: number | string; className?: string };

/** A weekday or month over the day of the month. */
export function DateStamp({ above, date, className }: Props): ReactElement {
  return (
    <View className={clsx("min-w-9 items-center", className)}>
      <Text variant="caption" weight="bold" className="uppercase" numberOfLines={1}>
        {above}
      </Text>
      <Text variant="heading" className="-mt-0.5">
        {date}
      </Text>
    </View>
  );
}
