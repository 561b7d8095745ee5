import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { GonePage } from "@/components/ui";
import { useTables } from "@/records/hooks";
import { TeamScreen } from "@/screens";
import { TeamEditorScreen } from "@/teams/components";
import { VenuesScreen } from "@/venues/components";

function TeamRoute({ route }: StaticScreenProps<{ teamId: string }>): ReactElement {
  const team = useTables().team.get(route.params.teamId);
  return team ? <TeamScreen key={team.id} team={team} /> : <GonePage what="team" />;
}

function TeamEditorRoute({ route }: StaticScreenProps<{ teamId?: string } | undefined>): ReactElement {
  const teamId = route.params?.teamId;
  const team = useTables().team.get(teamId ?? "");
  return teamId && !team ? <GonePage what="team" /> : <TeamEditorScreen key={teamId} team={team} />;
}

export const teamRoutes = {
  Team: { screen: TeamRoute, linking: "teams/:teamId" },
  TeamEditor: { screen: TeamEditorRoute, linking: "edit-team" },
  Venues: { screen: VenuesScreen, linking: "venues" },
};
