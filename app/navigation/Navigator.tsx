import { createStaticNavigation, DefaultTheme, type StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { usePalette, useScheme } from "@/theme/hooks";

import { gameRoutes } from "../routes/games";
import { reviewRoutes } from "../routes/imports";
import { logRoutes } from "../routes/logs";
import { patternRoutes } from "../routes/patterns";
import { reminderRoutes } from "../routes/reminders";
import { sourceRoutes } from "../routes/sources";
import { statsRoutes } from "../routes/stats";
import { syncRoutes } from "../routes/sync";
import { teamRoutes } from "../routes/teams";
import { Hosts } from "./Hosts";
import { screenLayout } from "./ScreenRecords";
import { tabs } from "./tabs";

const stack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screenOptions: { headerShown: false, animation: "slide_from_right" },
  layout: ({ children }) => <Hosts>{children}</Hosts>,
  screenLayout,
  screens: {
    Tabs: tabs,
    ...teamRoutes,
    ...gameRoutes,
    ...patternRoutes,
    ...sourceRoutes,
    ...reviewRoutes,
    ...logRoutes,
    ...statsRoutes,
    ...reminderRoutes,
    ...syncRoutes,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends StaticParamList<typeof stack> {}
  }
}

const Navigation = createStaticNavigation(stack);

const LINKING = { enabled: true, prefixes: ["laceup://"], config: { initialRouteName: "Tabs" } };
const AT_HOME = { routes: [{ name: "Tabs" }] };

export function Navigator({ startAtHome }: { startAtHome: boolean }): ReactElement {
  const { page } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === "dark",
    colors: { ...DefaultTheme.colors, background: page },
  };
  return (
    <Navigation
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      {...(startAtHome && { initialState: AT_HOME })}
    />
  );
}
