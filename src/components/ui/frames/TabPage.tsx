import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";
import { Frame, type FrameProps } from "./Frame";

type Props = FrameProps & { title: string; action?: ReactNode };

/** The screen of a tab, under a large title. */
export function TabPage({ title, action, ...frame }: Props): ReactElement {
  const header = (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="title" capped role="heading">
        {title}
      </Text>
      {action}
    </View>
  );
  return <Frame {...frame} header={header} />;
}
