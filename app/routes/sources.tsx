import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ImportScreen } from "@/sources/components";

function ImportRoute({ route }: StaticScreenProps<{ teamId?: string } | undefined>): ReactElement {
  return <ImportScreen teamId={route.params?.teamId} />;
}

export const sourceRoutes = { Import: { screen: ImportRoute, linking: "import" } };
