import type { ReactElement } from "react";
import { useStore } from "zustand";

import { attempt, Button, type IconName, Notice, useSystem } from "@/components/ui";
import { useSettings } from "@/records/hooks";

import { useHealth, useReminders } from "../hooks";
import { CHANNEL_NAMES } from "../kinds";

type BannerProps = {
  icon: IconName;
  title: string;
  message: string;
  action: string;
  fix: () => Promise<unknown>;
};

function Banner({ action, fix, ...notice }: BannerProps): ReactElement {
  return (
    <Notice {...notice}>
      <Button
        small
        variant="secondary"
        label={action}
        onPress={() => attempt(fix(), "That didn't open. Look for Laceup in the system settings.")}
        className="ml-[30px] self-start"
      />
    </Notice>
  );
}

/** Whatever keeps reminders from arriving on time, each with the way to put it right. */
export function ReminderBanners(): ReactElement | null {
  const reminders = useReminders();
  const { access, failing } = useHealth();
  const asked = useStore(reminders.asking) === "asked";
  const { remindOnThisDevice } = useSettings();
  const { openSystemSettings } = useSystem();
  if (!remindOnThisDevice) return null;

  // The prompt comes first even after a refusal: iOS has no switch to show until this very install has asked.
  async function allow(): Promise<void> {
    if (!(await reminders.askPermission()) && asked) await openSystemSettings();
  }

  if (access?.granted === false) {
    return (
      <Banner
        icon="notifications-off"
        title="Laceup can't send notifications"
        message="You won't get game reminders or nudges to log until you allow them."
        action={asked ? "Open system settings" : "Allow notifications"}
        fix={allow}
      />
    );
  }
  return (
    <>
      {access?.blocked.map((channel) => (
        <Banner
          key={channel}
          icon="notifications-off"
          title={`${CHANNEL_NAMES[channel]} are blocked`}
          message="They're switched off in this device's notification settings."
          action={`Unblock ${CHANNEL_NAMES[channel].toLowerCase()}`}
          fix={() => reminders.openSettings(channel)}
        />
      ))}
      {access?.exactAlarms === false && (
        <Banner
          icon="time"
          title="Reminders may be up to an hour late"
          message="Let Laceup set alarms and they arrive on the minute."
          action="Allow exact alarms"
          fix={() => reminders.openSettings("alarms")}
        />
      )}
      {failing && (
        <Banner
          icon="alert-circle"
          title="Some reminders couldn't be set"
          message="Laceup keeps trying while it's open."
          action="Try again"
          fix={reminders.reconcile}
        />
      )}
    </>
  );
}
