import type { Notifier, ReminderServices } from "@/reminders";

import { openPanel } from "../../panel/state";
import { clock, device, requestPermission } from "../device";
import { centre, deliver, deliverWhatIsDue, without } from "./centre";

/** iOS keeps this many, and they are the last added, not the soonest. */
const MOST_PENDING = 64;

const notifier: Notifier = {
  async schedule(id, fireAt, title, body, extras) {
    if (!(fireAt > clock.now())) throw new RangeError(`${id} must fire in the future`);
    const { pending, exactAlarms } = centre.getState();
    const alarm = !extras.arming.exact ? "inexact" : exactAlarms ? "exact" : "lost";
    const added = { id, fireAt, title, body, ...extras, alarm, zone: clock.region().zone } as const;
    centre.setState({ pending: [...without(pending, id), added].slice(-MOST_PENDING) });
  },
  cancel: async (id) => centre.setState(({ pending }) => ({ pending: without(pending, id) })),
  cancelAll: async () => centre.setState({ pending: [], delivered: [] }),
  show: async (id, title, body, category) =>
    deliver({ id, title, body, category, arming: null }, clock.now()),
  dismiss: async (id) => centre.setState(({ delivered }) => ({ delivered: without(delivered, id) })),
  async pending() {
    deliverWhatIsDue();
    return centre.getState().pending;
  },
  showing: async () => centre.getState().delivered,
  async access() {
    // A phone answers from another thread, so a pass never holds up the frame of the tap that caused it.
    await new Promise((resolve) => setTimeout(resolve, 30));
    const { exactAlarms, blocked } = centre.getState();
    return { granted: device.getState().notifications === "granted", exactAlarms, blocked };
  },
  requestPermission: async () => void requestPermission("notifications"),
  openSettings: async () => openPanel("Notifications"),
  async launchPress() {
    const { launchPress } = centre.getState();
    centre.setState({ launchPress: null });
    return launchPress;
  },
};

device.subscribe(deliverWhatIsDue);
setInterval(deliverWhatIsDue, 1000);

export const reminderStandIns: ReminderServices = { notifier };
