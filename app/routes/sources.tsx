import type { StaticScreenProps } from "@react-navigation/native";

export const sourceRoutes = {
  Import: {
    screen: (_props: StaticScreenProps<{ teamId?: string } | undefined>): null => null,
    linking: "import",
  },
};
