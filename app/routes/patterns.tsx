import type { StaticScreenProps } from "@react-navigation/native";

export const patternRoutes = {
  TypeSchedule: {
    screen: (_props: StaticScreenProps<{ teamId?: string } | undefined>): null => null,
    linking: "type",
  },
};
