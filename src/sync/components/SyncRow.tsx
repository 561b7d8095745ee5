import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row } from "@/components/ui";
import { useMoment } from "@/lib/hooks";

import { useSyncStatus } from "../hooks";
import { summaryOf } from "../wording";
import { LOOKS } from "./looks";

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const { state, brief } = summaryOf(useSyncStatus(), useMoment());
  return <Row {...LOOKS[state]} title="Sync" detail={brief} onPress={() => navigation.navigate("Sync")} />;
}
