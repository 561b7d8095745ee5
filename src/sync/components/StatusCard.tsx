import type { ReactElement } from "react";
import { View } from "react-native";

import { BandCard, Button, IconTile, Text } from "@/components/ui";
import { useMoment } from "@/lib/hooks";

import { useSync, useSyncStatus } from "../hooks";
import { summaryOf, whenSynced } from "../wording";
import { LOOKS } from "./looks";

export function StatusCard(): ReactElement {
  const sync = useSync();
  const status = useSyncStatus();
  const moment = useMoment();
  const { state, headline, detail } = summaryOf(status, moment);
  return (
    <BandCard>
      <View role="status" className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <IconTile large {...LOOKS[state]} />
        <View className="shrink">
          <Text variant="headline">{headline}</Text>
          {status.syncedAt !== null && (
            <Text variant="detail" weight="semibold" tone="gold">
              Last synced {whenSynced(status.syncedAt, moment)}
            </Text>
          )}
        </View>
      </View>
      <Text tone="muted">{detail}</Text>
      {status.mode === "on" && (
        <Button variant="gold" icon="sync" label="Sync now" busy={status.syncing} onPress={sync.syncNow} />
      )}
    </BandCard>
  );
}
