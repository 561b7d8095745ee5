import type { StaticScreenProps } from "@react-navigation/native";

export const logRoutes = {
  LogGame: {
    screen: (_props: StaticScreenProps<{ gameId: string }>): null => null,
    linking: "games/:gameId/log",
  },
};
