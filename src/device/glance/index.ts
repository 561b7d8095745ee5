import { requireNativeModule } from "expo";
import { AppRegistry, Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import type { GlanceServices, Snapshot } from "@/glance";

import { handleWidgetTask, type Open, redrawWidgets } from "./widgetTask";

/** modules/glance has its Swift and Kotlin. */
const native = requireNativeModule<
  GlanceServices["glanceStore"] & { addListener: (event: "onChoice", listener: () => void) => unknown }
>("LaceupGlance");

export const glanceServices: GlanceServices = {
  glanceStore: {
    readInbox: () => native.readInbox(),
    readSnapshot: () => native.readSnapshot(),
    async writeSnapshot(text) {
      await native.writeSnapshot(text);
      if (Platform.OS === "android") await redrawWidgets(JSON.parse(text) as Snapshot);
    },
  },
};

/** `open` loads storage, since a choice may be what started the app. */
export function listenForGlance(open: Open): void {
  // A choice stays in the inbox if storage won't open, and a headless task must end either way.
  const takeChoices = (): Promise<void> =>
    open()
      .then(({ refresh }) => refresh())
      .catch(console.warn);

  if (Platform.OS === "android") {
    AppRegistry.registerHeadlessTask("LaceupGlanceRefresh", () => takeChoices);
    registerWidgetTaskHandler((task) => handleWidgetTask(task, open));
  } else {
    // A running app that didn't hear of an Out would arm that game's reminder again on its next pass.
    native.addListener("onChoice", () => void takeChoices());
  }
}
