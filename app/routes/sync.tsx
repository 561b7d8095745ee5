import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { JoinScreen, SyncScreen } from "@/sync/components";

function JoinRoute({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  return <JoinScreen code={route.params.code} />;
}

export const syncRoutes = {
  Sync: { screen: SyncScreen, linking: "sync" },
  Join: { screen: JoinRoute, linking: "link/:code" },
};
