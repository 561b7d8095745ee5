import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Band, Icon, SchemeView, Text, Touchable } from "@/components/ui";
import { useTables } from "@/records/hooks";

const ICONS = {
  Home: "home",
  Teams: "shield",
  Stats: "stats-chart",
  Ask: "chatbubble-ellipses",
  Settings: "settings",
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const isFirstRun = useTables().team.size === 0 && state.index === 0;
  if (isFirstRun) return null;
  return (
    <SchemeView scheme="dark">
      <Band />
      <View
        role="tablist"
        aria-label="Main"
        className="w-full max-w-[620px] flex-row self-center"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map(({ key, name }, index) => {
          const chosen = index === state.index;
          const icon = ICONS[name as keyof typeof ICONS];
          const tone = chosen ? "gold" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={chosen}
              onPress={() => navigation.navigate(name)}
              className="min-h-16 flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={chosen ? icon : `${icon}-outline`} tone={tone} size={24} />
              <Text
                variant="caption"
                tone={tone}
                weight={chosen ? "bold" : "regular"}
                capped
                numberOfLines={1}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SchemeView>
  );
}
