import type { ComponentType, ReactElement } from "react";
import { ScrollView, useColorScheme, View } from "react-native";
import { useStore } from "zustand";

import { Icon, RoundButton, SchemeView, Text, Touchable, UnderlineTabs } from "@/components/ui";
import { MomentProvider } from "@/lib/hooks";

import { useTickingMoment } from "../../app/useTickingMoment";
import { clock, onForeground } from "../standIns/device";
import { CalendarPanel } from "./CalendarPanel";
import { DevicePanel } from "./DevicePanel";
import { GlancePanel } from "./GlancePanel";
import { NotificationsPanel } from "./NotificationsPanel";
import { closePanel, openPanel, type PanelName, shownPanel } from "./state";
import { SyncPanel } from "./SyncPanel";
import type { PanelProps } from "./types";

const PANELS: Record<PanelName, ComponentType<PanelProps>> = {
  Device: DevicePanel,
  Notifications: NotificationsPanel,
  Calendar: CalendarPanel,
  Widget: GlancePanel,
  Sync: SyncPanel,
};

const TABS = (Object.keys(PANELS) as PanelName[]).map((name) => ({ value: name, label: name }));

/** The rest of the phone. Closed, it is a small tab in the right-hand gutter. */
export function Drawer({ runtime }: PanelProps): ReactElement {
  const shown = useStore(shownPanel);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const moment = useTickingMoment({ clock, onForeground });
  if (!shown) {
    return (
      <Touchable
        label="Open device panel"
        onPress={() => openPanel("Device")}
        className="absolute right-0 top-1/2 h-14 w-4 items-center justify-center rounded-l-lg bg-opponent"
      >
        <Icon name="phone-portrait-outline" tone="white" size={12} />
      </Touchable>
    );
  }
  const Panel = PANELS[shown];
  return (
    <SchemeView
      scheme={scheme}
      role="complementary"
      aria-label="Device panel"
      className="absolute inset-y-0 right-0 w-full max-w-[420px] gap-1 border-l border-line bg-page px-4 pt-3"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="heading">Device panel</Text>
        <RoundButton label="Close device panel" icon="close" onPress={closePanel} />
      </View>
      <UnderlineTabs label="Device panel" choices={TABS} value={shown} onChange={openPanel} />
      <ScrollView contentContainerClassName="gap-6 py-4">
        <MomentProvider value={moment}>
          <Panel runtime={runtime} />
        </MomentProvider>
      </ScrollView>
    </SchemeView>
  );
}
