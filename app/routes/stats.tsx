import type { StaticScreenProps } from "@react-navigation/native";

export const statsRoutes = {
  SeasonReview: {
    screen: (_props: StaticScreenProps<{ seasonId: string }>): null => null,
    linking: "seasons/:seasonId",
  },
};

export const statsTab = { screen: (): null => null, linking: "stats" };
