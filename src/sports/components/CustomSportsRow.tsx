import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row } from "@/components/ui";
import { listOf } from "@/lib/text";
import { useTables } from "@/records/hooks";

import { customSports } from "../catalogue";

export function CustomSportsRow(): ReactElement {
  const navigation = useNavigation();
  const names = customSports(useTables()).map(({ name }) => name);
  return (
    <Row
      icon="trophy-outline"
      title="Custom sports"
      detail={listOf(names) || "Add a sport with its own stats"}
      onPress={() => navigation.navigate("CustomSports")}
    />
  );
}
