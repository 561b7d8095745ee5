import type { StaticScreenProps } from "@react-navigation/native";

import { HighlightsScreen } from "@/highlights/components";

export const logRoutes = {
  Highlights: { screen: HighlightsScreen, linking: "highlights" },
  LogGame: {
    screen: (_props: StaticScreenProps<{ gameId: string }>): null => null,
    linking: "games/:gameId/log",
  },
};
