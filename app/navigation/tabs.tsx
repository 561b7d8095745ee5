import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { AskScreen } from "@/ask/components";
import { useAskServices } from "@/ask/hooks";
import { HomeScreen, SettingsScreen, TeamsScreen } from "@/screens";

import { statsTab } from "../routes/stats";
import { screenLayout } from "./ScreenRecords";
import { TabBar } from "./TabBar";

const useCanAsk = (): boolean => useAskServices().hasOnDeviceAssistance;

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: "" },
    Teams: { screen: TeamsScreen, linking: "teams" },
    Stats: statsTab,
    Ask: { screen: AskScreen, linking: "ask", if: useCanAsk },
    Settings: { screen: SettingsScreen, linking: "settings" },
  },
});
