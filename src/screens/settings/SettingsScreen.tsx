import type { ReactElement } from "react";
import { View } from "react-native";

import { ExportRow, RestoreRow } from "@/backup/components";
import { CalendarChoiceRow } from "@/calendar/components";
import {
  attempt,
  BandCard,
  type Choice,
  Columns,
  Rows,
  Section,
  Segmented,
  TabPage,
  Text,
  Wordmark,
} from "@/components/ui";
import type { Settings } from "@/records";
import { useCore, useSettings } from "@/records/hooks";
import { ReminderBanners, RemindersRow } from "@/reminders/components";
import { CustomSportsRow } from "@/sports/components";
import { SyncRow } from "@/sync/components";

const APPEARANCES: Choice<Settings["appearance"]>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen(): ReactElement {
  const { settings } = useCore();
  const { appearance } = useSettings();
  return (
    <TabPage title="Settings">
      <ReminderBanners />
      <Columns
        first={
          <>
            <Section label="Games">
              <Rows>
                <RemindersRow />
                <CalendarChoiceRow />
                <CustomSportsRow />
              </Rows>
            </Section>
            <Section label="Appearance">
              <Segmented
                label="Appearance"
                choices={APPEARANCES}
                value={appearance}
                onChange={(chosen) => attempt(settings.change({ appearance: chosen }))}
              />
            </Section>
          </>
        }
        second={
          <>
            <Section label="Your data">
              <Rows>
                <SyncRow />
                <ExportRow />
                <RestoreRow />
              </Rows>
            </Section>
            <BandCard>
              <View className="items-center pb-1">
                <Wordmark />
                <Text variant="detail" className="text-center">
                  Free, with no account, ads or tracking.
                </Text>
              </View>
            </BandCard>
          </>
        }
      />
    </TabPage>
  );
}
