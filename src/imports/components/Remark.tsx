import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text } from "@/components/ui";

type Props = { icon: IconName; text: string; tone?: "muted" | "gold" };

export function Remark({ icon, text, tone = "muted" }: Props): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} tone={tone} size={16} />
      </View>
      <Text variant="detail" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
