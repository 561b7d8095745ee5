import { type ReactElement, useState } from "react";

import { attempt, Columns, DetailPage, Notice, Row, Rows, Section, SwitchRow, Text } from "@/components/ui";
import { plural } from "@/lib/text";
import { useCore } from "@/records/hooks";

import { useSync, useSyncStatus } from "../hooks";
import { EnterCodeSheet } from "./EnterCodeSheet";
import { EraseRow } from "./EraseRow";
import { LinkCodeSheet } from "./LinkCodeSheet";
import { NoServerPage } from "./NoServerPage";
import { StatusCard } from "./StatusCard";

function DevicesSection({ isOn }: { isOn: boolean }): ReactElement {
  const sync = useSync();
  const [code, setCode] = useState<string | null>(null);
  const [entering, setEntering] = useState(false);

  function hideCode(): void {
    setCode(null);
    void sync.reconcile();
  }

  return (
    <Section label="Your devices">
      <Rows>
        {isOn && (
          <Row
            icon="qr-code-outline"
            title="Link a device"
            detail="Show a code to scan or paste"
            onPress={() =>
              attempt(sync.linkCode().then(setCode), "Couldn't read this device's key. Please try again.")
            }
          />
        )}
        <Row
          icon="key-outline"
          title="Enter a code"
          detail="From your other device"
          onPress={() => setEntering(true)}
        />
      </Rows>
      <Text variant="caption">An iPhone and an iPad that share iCloud Keychain link by themselves.</Text>
      {code !== null && <LinkCodeSheet code={code} onClose={hideCode} />}
      {entering && <EnterCodeSheet onClose={() => setEntering(false)} />}
    </Section>
  );
}

export function SyncScreen(): ReactElement {
  const { settings } = useCore();
  const { mode, refusedPhotos, needsUpdate } = useSyncStatus();
  if (mode === "noServer") return <NoServerPage />;
  const isOn = mode === "on";
  return (
    <DetailPage title="Sync">
      <Columns
        first={
          <>
            <StatusCard />
            {isOn && needsUpdate && (
              <Notice
                title="Update Laceup on this device"
                message="Some changes came from a newer version. They're safe in your cloud copy, and show up here once you update."
              />
            )}
            {isOn && refusedPhotos > 0 && (
              <Notice
                icon="image"
                title={`${plural(refusedPhotos, "photo")} only on this device`}
                message="The server had no room, so your other devices get the highlight as text."
              />
            )}
            <Rows>
              <SwitchRow
                icon="sync-outline"
                title="Sync this device"
                value={isOn}
                onChange={(syncEnabled) => attempt(settings.change({ syncEnabled }))}
              />
            </Rows>
          </>
        }
        second={
          <>
            <DevicesSection isOn={isOn} />
            <Section label="Your cloud copy">
              <Rows>
                <Row
                  icon="lock-closed-outline"
                  title="Only you can read it"
                  detail="Games and photos are encrypted before they leave this device. There's no account."
                />
                {mode !== "erased" && <EraseRow />}
              </Rows>
            </Section>
          </>
        }
      />
    </DetailPage>
  );
}
