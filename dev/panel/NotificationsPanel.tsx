import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, Card, Chip, Chips, Rows, Section, SwitchRow, Text } from "@/components/ui";
import { useFormats, useMoment } from "@/lib/hooks";
import { dotted } from "@/lib/text";
import { dayAt, type Instant } from "@/lib/time";
import { BUTTON_LABELS, CATEGORIES, CHANNEL_NAMES, CHANNELS, type Press } from "@/reminders";

import {
  arrivalOf,
  centre,
  forceStop,
  type Held,
  INEXACT_DELAY_MIN,
  pressNotification,
  without,
} from "../standIns/reminders/centre";
import { closePanel } from "./state";
import type { PanelProps } from "./types";

type BannerProps = { held: Held; at: Instant; warning?: string | false; children?: ReactNode };

function Banner({ held, at, warning, children }: BannerProps): ReactElement {
  const { zone } = useMoment();
  const formats = useFormats();
  return (
    <Card role="listitem">
      <View>
        <Text variant="caption">
          {dotted(`${formats.day(dayAt(at, zone))}, ${formats.timeAt(at, zone)}`, warning)}
        </Text>
        <Text variant="strong">{held.title}</Text>
        <Text variant="detail">{held.body}</Text>
      </View>
      {children}
    </Card>
  );
}

function Banners({ label, children }: { label: string; children: ReactElement[] }): ReactElement {
  return (
    <Section label={label} note={String(children.length || "None")}>
      {children.length > 0 && (
        <View role="list" aria-label={label} className="gap-2">
          {children}
        </View>
      )}
    </Section>
  );
}

export function NotificationsPanel({ runtime }: PanelProps): ReactElement {
  const state = useStore(centre);
  const { pending, delivered, blocked } = state;
  const { zone } = useMoment();

  function changeSystemSettings(changes: Partial<typeof state>): void {
    centre.setState(changes);
    void runtime.refresh();
  }

  function press(id: string, button: Press["button"]): void {
    const pressed = pressNotification(id, button);
    if (!pressed || pressed.opensApp) closePanel();
    if (pressed) void runtime.reminders.press(pressed);
  }

  return (
    <>
      <Banners label="Delivered">
        {delivered.map((held) => (
          <Banner key={held.id} held={held} at={held.at}>
            <Chips>
              <Chip label="Open" onPress={() => press(held.id, null)} />
              {CATEGORIES[held.category].map((button) => (
                <Chip key={button} label={BUTTON_LABELS[button]} onPress={() => press(held.id, button)} />
              ))}
              <Chip
                dashed
                label="Clear"
                onPress={() => centre.setState({ delivered: without(delivered, held.id) })}
              />
            </Chips>
          </Banner>
        ))}
      </Banners>
      <Section label="System">
        <Rows>
          {CHANNELS.map((channel) => (
            <SwitchRow
              key={channel}
              title={`${CHANNEL_NAMES[channel]} channel`}
              value={!blocked.includes(channel)}
              onChange={(allowed) =>
                changeSystemSettings({
                  blocked: allowed ? blocked.filter((other) => other !== channel) : [...blocked, channel],
                })
              }
            />
          ))}
          <SwitchRow
            title="Exact alarms"
            detail={`Others arrive ${INEXACT_DELAY_MIN} min late`}
            value={state.exactAlarms}
            onChange={(exactAlarms) => changeSystemSettings({ exactAlarms })}
          />
          <SwitchRow
            title="Cold start"
            detail="A press finds the app closed"
            value={state.coldStart}
            onChange={(coldStart) => centre.setState({ coldStart })}
          />
        </Rows>
        <Button small variant="secondary" label="Force-stop and reopen" onPress={forceStop} />
      </Section>
      <Banners label="Pending">
        {[...pending]
          .sort((a, b) => a.fireAt - b.fireAt)
          .map((held) => (
            <Banner
              key={held.id}
              held={held}
              at={arrivalOf(held, zone)}
              warning={held.alarm !== "exact" && `${held.alarm} alarm`}
            />
          ))}
      </Banners>
    </>
  );
}
