import type { ReactElement } from "react";
import { useStore } from "zustand";

import { attempt, Button, type Choice, Field, Section, Segmented, showToast, Text } from "@/components/ui";

import type { Trouble } from "../standIns/sync/server";
import { DEV_SERVER, NO_SERVER, STAND_IN, syncState } from "../standIns/sync/state";
import { TEST_KEY } from "../standIns/sync/testKey";
import { closePanel } from "./state";
import type { PanelProps } from "./types";

const DELAYS: Choice<number>[] = [
  { value: 0, label: "None" },
  { value: 3000, label: "3 s" },
  { value: 20_000, label: "20 s" },
];

const ANSWERS: Choice<Trouble["refusal"]>[] = [
  { value: null, label: "As usual" },
  { value: "unavailable", label: "503" },
  { value: "unauthorized", label: "401" },
];

function relaunchWith(server: string): void {
  syncState.setState({ server: server === DEV_SERVER ? null : server });
  location.reload();
}

export function SyncPanel({ runtime }: PanelProps): ReactElement {
  const { server: chosen, delayMs, refusal } = useStore(syncState);
  const server = chosen ?? DEV_SERVER;
  const address = [server, DEV_SERVER].find((each) => each !== STAND_IN && each !== NO_SERVER);
  const servers: Choice<string>[] = [
    ...(address ? [{ value: address, label: "Real" }] : []),
    { value: STAND_IN, label: "Stand-in" },
    { value: NO_SERVER, label: "No server" },
  ];

  async function takeTestKey(): Promise<void> {
    if (await attempt(runtime.sync.link(TEST_KEY))) showToast("This device has the test key");
    closePanel();
  }

  return (
    <>
      <Section label="Server" note={server === address ? address : undefined}>
        <Segmented label="Sync server" choices={servers} value={server} onChange={relaunchWith} />
        <Text variant="detail">
          A change relaunches the app. The stand-in lives in this page, so it starts empty each time.
        </Text>
      </Section>
      {server === STAND_IN && (
        <Section label="Trouble">
          <Field label="Delay" hint="The app gives up after 15 seconds.">
            <Segmented
              label="Delay"
              choices={DELAYS}
              value={delayMs}
              onChange={(value) => syncState.setState({ delayMs: value })}
            />
          </Field>
          <Field label="Answer">
            <Segmented
              label="Answer"
              choices={ANSWERS}
              value={refusal}
              onChange={(value) => syncState.setState({ refusal: value })}
            />
          </Field>
        </Section>
      )}
      <Section label="iCloud Keychain">
        <Text variant="detail">
          Devices that take the test key sync with each other, as an iPhone and an iPad on one iCloud account
          do.
        </Text>
        <Button small variant="secondary" label="Take the test key" onPress={takeTestKey} />
      </Section>
    </>
  );
}
