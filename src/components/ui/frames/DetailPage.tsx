import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { RoundButton } from "../controls/RoundButton";
import { Text } from "../Text";
import { Frame, type FrameProps } from "./Frame";

type Props = FrameProps & {
  title: string;
  subtitle?: string;
  /** A `RoundButton` opposite the back button. */
  action?: ReactNode;
};

/** A screen that opens over the tabs, with a way back. */
export function DetailPage({ title, subtitle, action, ...frame }: Props): ReactElement {
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-3">
      <RoundButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <Text
          variant="heading"
          capped
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" capped numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
  return <Frame {...frame} header={header} />;
}
