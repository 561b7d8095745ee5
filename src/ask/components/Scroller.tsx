import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useViewport } from "@/theme/hooks";

/** What scrolls under the question box when there is no list of games. */
export function Scroller({ children }: { children: ReactNode }): ReactElement {
  const { frame } = useViewport();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    >
      <View className="gap-6 pb-6 pt-2" style={frame}>
        {children}
      </View>
    </ScrollView>
  );
}
