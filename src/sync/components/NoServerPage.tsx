import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, DetailPage, EmptyState } from "@/components/ui";
import { useMoment } from "@/lib/hooks";

import { useSyncStatus } from "../hooks";
import { summaryOf } from "../wording";
import { LOOKS } from "./looks";

export function NoServerPage(): ReactElement {
  const navigation = useNavigation();
  const { headline, detail } = summaryOf(useSyncStatus(), useMoment());
  return (
    <DetailPage title="Sync">
      <EmptyState icon={LOOKS.off.icon} title={headline} message={detail}>
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </DetailPage>
  );
}
