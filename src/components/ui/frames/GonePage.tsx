import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { capitalize } from "@/lib/text";

import { Button } from "../controls/Button";
import { EmptyState } from "../EmptyState";
import { DetailPage } from "./DetailPage";

/** Where a link or a notification leads when its game or team no longer exists. */
export function GonePage({ what }: { what: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <DetailPage title={capitalize(what)}>
      <EmptyState
        icon="search-outline"
        title={`This ${what} is gone`}
        message="It may have been deleted here or on your other device."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </DetailPage>
  );
}
