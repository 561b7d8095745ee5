import { ToastAndroid } from "react-native";
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from "react-native-android-widget";

import { choiceFor, type Glance, OPEN_THE_APP, type Snapshot } from "@/glance";
import type { Instant } from "@/lib/time";

import { drawWidget, type Tap } from "./widget";

export type Open = () => Promise<{ glance: Glance; refresh: () => Promise<void> }>;

export const redrawWidgets = (snapshot: Snapshot): Promise<void> =>
  requestWidgetUpdate({ widgetName: "NextGame", renderWidget: (size) => drawWidget(snapshot, size) });

/** Android runs this with no screen when a widget is added, resized, due an update or tapped. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps, open: Open): Promise<void> {
  const { widgetAction, widgetInfo, clickActionData, renderWidget } = task;
  if (widgetAction === "WIDGET_DELETED") return;
  // The system can hold a task back, so our patch of the library adds the time of the tap.
  const tap = widgetAction === "WIDGET_CLICK" && (clickActionData as Tap & { tappedAt: Instant });
  try {
    const { glance, refresh } = await open();
    const choice = tap && choiceFor(tap, tap.value, tap.tappedAt);
    if (choice) await glance.apply(choice);
    await glance.reconcile();
    renderWidget(drawWidget(glance.snapshot(), widgetInfo));
    await refresh();
  } catch (error) {
    console.warn(error);
    if (tap) ToastAndroid.show("Couldn't save that. Open Laceup and try again.", ToastAndroid.LONG);
    else renderWidget(drawWidget({ games: [], empty: OPEN_THE_APP }, widgetInfo));
  }
}
