import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View className="w-full max-w-[420px] items-center gap-4 self-center py-5">
      <IconTile icon={icon} large />
      <View className="w-full gap-1.5">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="w-full gap-3">{children}</View> : null}
    </View>
  );
}
