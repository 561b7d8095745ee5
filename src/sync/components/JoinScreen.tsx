import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import {
  attempt,
  BandCard,
  Button,
  Columns,
  DetailPage,
  EmptyState,
  IconTile,
  Notice,
  Row,
  Rows,
  Section,
  showToast,
  Text,
} from "@/components/ui";
import { gamesInOrder } from "@/games";
import { plural } from "@/lib/text";
import type { Tables } from "@/records";
import { useTables } from "@/records/hooks";

import { useSync, useSyncStatus } from "../hooks";
import { readKey, type SyncKey } from "../keys";
import { NoServerPage } from "./NoServerPage";

const TITLE = "Link a device";

const whatIsHere = (tables: Tables): string =>
  tables.team.size === 0
    ? "Nothing yet, then every team, game, log, note and photo that you add"
    : `${plural(tables.team.size, "team")} and ${plural(gamesInOrder(tables).length, "game")}, with every log, note and photo`;

/** Where a link or a pasted code leads. Nothing is shared until the player agrees. */
export function JoinScreen({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const sync = useSync();
  const { mode } = useSyncStatus();
  const tables = useTables();
  const key = readKey(code);
  const showSync = (): void => navigation.dispatch(StackActions.popTo("Sync"));

  async function link(theirs: SyncKey): Promise<void> {
    const linking = sync.link(theirs).then((isNew) => showToast(isNew ? "Devices linked" : "Already linked"));
    if (await attempt(linking, "Couldn't save the key on this device. Please try again.")) showSync();
  }

  if (mode === "noServer") return <NoServerPage />;
  if (!key) {
    return (
      <DetailPage title={TITLE}>
        <EmptyState
          icon="unlink-outline"
          title="That link doesn't work"
          message="Part of its code is missing or changed. Scan it again, or paste the code instead."
        >
          <Button label="Open Sync" onPress={showSync} />
        </EmptyState>
      </DetailPage>
    );
  }
  const footer = (
    <>
      <Button icon="link" label="Link and merge" onPress={() => link(key)} />
      <Button small variant="quiet" label="Not now" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <DetailPage title={TITLE} footer={footer}>
      <Columns
        first={
          <>
            <BandCard>
              <IconTile icon="link-outline" tint="gold" />
              <Text variant="headline" role="heading">
                Share your games with that device?
              </Text>
              <Text tone="muted">Both end up with everything from each, and stay in step from then on.</Text>
            </BandCard>
            <Notice
              title="Only link your own devices"
              message="If someone sent you this link, don't use it. They could read and change everything here."
            />
          </>
        }
        second={
          <Section label="What is shared">
            <Rows>
              <Row icon="arrow-up-outline" title="From this device" detail={whatIsHere(tables)} />
              <Row
                icon="arrow-down-outline"
                title="From the other"
                detail="All its teams, games, logs and photos"
              />
            </Rows>
          </Section>
        }
      />
    </DetailPage>
  );
}
