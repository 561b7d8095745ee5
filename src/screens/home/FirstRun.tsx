import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  BandPage,
  Button,
  Card,
  DateStamp,
  Icon,
  Reveal,
  RoundButton,
  Text,
  Touchable,
} from "@/components/ui";
import { useFormats, useToday } from "@/lib/hooks";
import { nextWeekday, partsOf, plusDays } from "@/lib/time";
import { useSyncStatus } from "@/sync/hooks";
import { useViewport } from "@/theme/hooks";

const EXAMPLE = { text: "Wednesdays at 9:15 pm vs Otters for 8 weeks", weekday: 3, weeks: 8, shown: 5 };

function TypeItCard(): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const first = nextWeekday(useToday(), EXAMPLE.weekday);
  const days = Array.from({ length: EXAMPLE.shown }, (_, week) => plusDays(first, week * 7));
  return (
    <Touchable label={null} onPress={() => navigation.navigate("TypeSchedule")}>
      <Card floating>
        <Text variant="label">Just type it</Text>
        <Text variant="heading" weight="semibold">
          “{EXAMPLE.text}”
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          {days.map((day) => (
            <DateStamp
              key={day}
              above={formats.day(day, "month")}
              date={partsOf(day).date}
              className="grow rounded-control bg-brand-tint py-2"
            />
          ))}
          <Text variant="caption" weight="bold">
            +{EXAMPLE.weeks - EXAMPLE.shown}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function FirstRun(): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useViewport();
  const canSync = useSyncStatus().mode !== "noServer";
  const roomy = useWindowDimensions().height >= 760;
  const settings = (
    <RoundButton
      onBand
      label="Settings"
      icon="settings-outline"
      onPress={() => navigation.navigate("Tabs", { screen: "Settings" })}
    />
  );
  return (
    <BandPage bandHeight={roomy ? 380 : 230} action={settings}>
      <View className={clsx("w-full max-w-[480px] grow gap-6 self-center", !isTablet && "justify-between")}>
        <Reveal style={roomy ? { paddingTop: 28, minHeight: 310 } : undefined}>
          <TypeItCard />
        </Reveal>
        <Reveal order={1} style={{ gap: 12 }}>
          <Text variant="figure" role="heading">
            No teams yet
          </Text>
          <Text variant="button" weight="regular" tone="muted" className="mb-3">
            Every team you play on, every game and every stat, in one private place.
          </Text>
          <Button icon="add" label="Add team" onPress={() => navigation.navigate("TeamEditor")} />
          <Button
            variant="secondary"
            icon="download-outline"
            label="Import schedule"
            onPress={() => navigation.navigate("Import")}
          />
          {canSync && (
            <Button
              small
              variant="quiet"
              label="Link to your other device"
              className="-my-1.5"
              onPress={() => navigation.navigate("Sync")}
            />
          )}
          <View className="flex-row items-center justify-center gap-1.5">
            <Icon name="lock-closed-outline" tone="muted" size={14} />
            <Text variant="caption" className="shrink">
              No account. No ads. No tracking.
            </Text>
          </View>
        </Reveal>
      </View>
    </BandPage>
  );
}
