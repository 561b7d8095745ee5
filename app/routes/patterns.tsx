import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { TypeScheduleScreen } from "@/patterns/components";

function TypeScheduleRoute({
  route,
}: StaticScreenProps<{ teamId?: string; text?: string } | undefined>): ReactElement {
  const { teamId, text } = route.params ?? {};
  return <TypeScheduleScreen key={text} teamId={teamId} text={text} />;
}

export const patternRoutes = {
  TypeSchedule: { screen: TypeScheduleRoute, linking: "type" },
};
