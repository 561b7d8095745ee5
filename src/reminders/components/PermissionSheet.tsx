import type { ReactElement } from "react";

import { attempt, Button, Row, Rows, Sheet, showToast } from "@/components/ui";

import { useReminders, useSituation } from "../hooks";
import { TIMED_KINDS } from "../kinds";
import { planNotifications } from "../plan";
import { timingText } from "../timing";
import { LOOKS } from "./looks";

/** Says why before the system asks. It waits until there is a game to be reminded of. */
export function PermissionSheet(): ReactElement | null {
  const { askPermission, postponeAsking } = useReminders();
  const situation = useSituation();
  if (planNotifications(situation).upcoming.length === 0) return null;

  const allow = (): Promise<boolean> =>
    attempt(
      askPermission().then((granted) => granted || showToast("You can turn reminders on later in Settings")),
      "Couldn't turn reminders on. Please try again.",
    );

  return (
    <Sheet
      title="Never miss a game"
      message="Allow notifications and Laceup reminds you before each game, then asks how it went. It all happens on this device."
      onClose={postponeAsking}
      footer={
        <>
          <Button icon="notifications-outline" label="Turn on reminders" onPress={allow} />
          <Button variant="quiet" small label="Not now" onPress={postponeAsking} />
        </>
      }
    >
      <Rows>
        {TIMED_KINDS.map((kind) => (
          <Row key={kind} {...LOOKS[kind]} detail={timingText(kind, situation.settings)} />
        ))}
      </Rows>
    </Sheet>
  );
}
