import type { ReactElement } from "react";

import {
  attempt,
  Button,
  Card,
  Columns,
  DetailPage,
  EmptyState,
  Rows,
  Section,
  showToast,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useFormats } from "@/lib/hooks";
import { useCore } from "@/records/hooks";
import { useViewport } from "@/theme/hooks";

import { useHealth, useReminders, useSituation } from "../hooks";
import { channelOf, TIMED_KINDS } from "../kinds";
import { silenceOfDevice, standingOf } from "../outlook";
import { planNotifications } from "../plan";
import { ComingUp } from "./ComingUp";
import { ReminderBanners } from "./ReminderBanners";
import { TimingField } from "./TimingField";

function ThisDevice({ reminding }: { reminding: boolean }): ReactElement {
  const { settings } = useCore();
  const { sendTest } = useReminders();

  async function test(): Promise<void> {
    if (await attempt(sendTest(), "Couldn't send it. Please try again.")) showToast("Test reminder sent");
  }

  return (
    <Section label="This device">
      <Rows>
        <SwitchRow
          title="Remind me on this device"
          detail="Turn off if another device reminds you"
          value={reminding}
          onChange={(remindOnThisDevice) => attempt(settings.change({ remindOnThisDevice }))}
        />
      </Rows>
      {reminding && (
        <Button
          variant="secondary"
          icon="notifications-outline"
          label="Send a test reminder"
          onPress={test}
        />
      )}
    </Section>
  );
}

export function RemindersScreen(): ReactElement {
  const situation = useSituation();
  const health = useHealth();
  const formats = useFormats();
  const { isTablet } = useViewport();
  const plan = planNotifications(situation);
  const silent = silenceOfDevice(situation.settings, health) !== null;
  const audible = plan.upcoming.filter(
    ({ kind }) => !silent && !health.access?.blocked.includes(channelOf(kind)),
  );
  const thisDevice = <ThisDevice reminding={situation.settings.remindOnThisDevice} />;
  const nothing =
    silent || plan.upcoming.length > 0 ? (
      <EmptyState
        icon="notifications-off-outline"
        title="This device stays quiet"
        message="Turn reminders on and they're set for your next games straight away."
      />
    ) : (
      <EmptyState
        icon="alarm-outline"
        title="No games to remind you of"
        message="Add games from Home. Each gets a reminder before it and a nudge to log it after."
      />
    );
  return (
    <DetailPage title="Reminders" subtitle={standingOf(plan, situation, health, formats)}>
      <ReminderBanners />
      <Columns
        first={
          <>
            <Card>
              {TIMED_KINDS.map((kind) => (
                <TimingField key={kind} kind={kind} />
              ))}
            </Card>
            {isTablet && thisDevice}
          </>
        }
        second={
          <>
            <Section label="Coming up">
              {audible.length > 0 ? <ComingUp upcoming={audible} /> : <Card>{nothing}</Card>}
              {audible.length > 0 && plan.lastNotice && (
                <Text variant="caption">
                  Later ones are set as these go by. If Laceup stays closed until they run out, it lets you
                  know.
                </Text>
              )}
            </Section>
            {!isTablet && thisDevice}
          </>
        }
      />
    </DetailPage>
  );
}
