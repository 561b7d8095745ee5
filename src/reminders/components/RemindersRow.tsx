import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Row } from "@/components/ui";
import { useSettings } from "@/records/hooks";

import { useHealth } from "../hooks";
import { silenceOfDevice } from "../outlook";
import { timingText } from "../timing";

export function RemindersRow(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  return (
    <Row
      icon="notifications-outline"
      title="Reminders"
      detail={silenceOfDevice(settings, useHealth()) ?? timingText("reminder", settings)}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}
