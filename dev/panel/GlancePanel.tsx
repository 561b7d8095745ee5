import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button, Rows, Section, SwitchRow } from "@/components/ui";
import type { Choice } from "@/glance";
import { useMoment } from "@/lib/hooks";
import { plural } from "@/lib/text";

import { Control } from "../standIns/glance/Control";
import { choose, shared, shownAt } from "../standIns/glance/native";
import { Voice } from "../standIns/glance/Voice";
import { Widget } from "../standIns/glance/Widget";
import type { PanelProps } from "./types";

function startApp(): void {
  shared.setState({ appClosed: false });
  location.assign("/");
}

export function GlancePanel({ runtime }: PanelProps): ReactElement {
  const state = useStore(shared);
  const { games, empty, waiting } = shownAt(useMoment().now, state);
  const [game] = games;

  function onChoose(value: Choice["value"]): void {
    if (game) choose(game.id, value);
    if (!state.appClosed) void runtime.refresh();
  }

  const surface = { game, empty, onChoose };
  return (
    <>
      <Section label="Widgets and control">
        <Widget {...surface} />
        <View className="flex-row gap-3">
          <Widget {...surface} small />
          <Control {...surface} />
        </View>
      </Section>
      <Section label="Voice">
        <Voice {...surface} />
      </Section>
      <Section label="Inbox" note={`${plural(waiting.length, "choice")} waiting`}>
        <Rows>
          <SwitchRow
            title="App closed"
            detail="A choice waits for the app's next start"
            value={state.appClosed}
            onChange={(appClosed) => (appClosed ? shared.setState({ appClosed }) : startApp())}
          />
        </Rows>
        {state.appClosed && <Button small variant="secondary" label="Start the app" onPress={startApp} />}
      </Section>
    </>
  );
}
