import { waitFor } from "@testing-library/react-native";
import { AppRegistry, Platform, ToastAndroid } from "react-native";

import { availabilityOf, setAvailability } from "@/games";
import { createGlance } from "@/glance";
import { MINUTE } from "@/lib/time";
import { openCore } from "@/records";
import { createReminders } from "@/reminders";

import { fakeGlanceStore } from "../../../../test/fakes/glance";
import { fakeNotifee } from "../../../../test/fakes/notifee";
import { testDevice } from "../../../../test/support/device";
import { addGame, addTeam } from "../../../../test/support/records";
import { createAdapter } from "../../reminders/adapter";
import { glanceServices, listenForGlance } from "..";

let mockModule;
let mockDrawn;
const mockWidget = { widgetName: "NextGame", widgetId: 1, width: 340, height: 160 };

jest.mock("expo", () => ({
  requireNativeModule: () => new Proxy({}, { get: (_, name) => mockModule[name] }),
}));
// Only the bridge is replaced, so the library's own task and tree builder run.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => (name === mockWidget.widgetName ? [mockWidget] : []),
    drawWidgetById: ({ light }) => void (mockDrawn = light),
  },
}));

const partsOf = ({ props, children = [] }) => [props, ...children.flatMap(partsOf)];
const wordsDrawn = () => partsOf(mockDrawn).flatMap(({ text }) => text || []);

afterEach(() => jest.restoreAllMocks());

/** A phone whose app has armed two games' reminders and is no longer running. */
async function closedPhone(system: "ios" | "android" = "android") {
  jest.replaceProperty(Platform, "OS", system);
  const device = await testDevice();
  const notifee = fakeNotifee(system, device.clock);
  const handlers = {};
  mockModule = Object.assign(fakeGlanceStore(), {
    addListener: (name, handler) => (handlers[name] = handler),
  });
  jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation((name, provide) => (handlers[name] = provide()));

  async function open() {
    const core = await openCore(device);
    const glance = createGlance(core, glanceServices);
    const reminders = createReminders(core, createAdapter(notifee.library, system));
    return { glance, refresh: () => glance.reconcile().then(reminders.reconcile) };
  }

  /** Starts a process for one task, and ends it the moment that the task resolves. */
  async function coldStart(name: string, data?: object) {
    listenForGlance(open);
    await handlers[name](data);
    notifee.endProcess();
  }

  const widgetTask = (data: object) => coldStart("RNWidgetBackgroundTask", { ...mockWidget, ...data });

  /** Taps now, and returns the task for the system to run when it sees fit. */
  function tap(label: string) {
    device.clock.advance(1000);
    const { clickAction, clickActionData } = partsOf(mockDrawn).find(
      (part) => part.accessibilityLabel === label,
    );
    const data = JSON.stringify({ ...clickActionData, tappedAt: device.clock.now() });
    return () => widgetTask({ widgetAction: "WIDGET_CLICK", clickAction, clickActionData: data });
  }

  const core = await openCore(device);
  await addTeam(core);
  await addGame(core, "2027-01-13T21:15", { id: "a" });
  await addGame(core, "2027-01-20T20:00", { id: "b", opponent: "Hawks" });
  await (await open()).refresh();
  notifee.endProcess();

  const saved = async (gameId: string) =>
    availabilityOf((await openCore(device)).records.store.getState(), gameId);
  const pending = () =>
    notifee
      .pending()
      .map(({ id }) => id)
      .sort();
  return { device, coldStart, widgetTask, tap, saved, pending };
}

const ONLY_SECOND_GAME = ["nudge:b", "reminder:b"];

test("acceptance check 9: Out on the Android widget is saved and cancels the reminder from a cold start", async () => {
  const { tap, saved, pending } = await closedPhone();
  await tap("Out")();
  expect([await saved("a"), pending()]).toEqual(["out", ONLY_SECOND_GAME]);
  expect(wordsDrawn()).toContain("✕ Out");
  await tap("In")();
  expect([await saved("a"), pending().length]).toEqual(["in", 4]);
  expect(wordsDrawn()).toContain("✓ In");
});

test("a tap whose task was held back can't undo a newer choice", async () => {
  const { device, tap, saved } = await closedPhone();
  const runTask = tap("Out");
  device.clock.advance(MINUTE);
  await setAvailability(await openCore(device), "a", "in");
  device.clock.advance(MINUTE);
  await runTask();
  expect(await saved("a")).toBe("in");
});

test("a tap on a game that has ended changes neither it nor the next", async () => {
  const { device, tap, saved } = await closedPhone();
  device.clock.set("2027-01-14T08:00");
  await tap("Out")();
  expect([await saved("a"), await saved("b")]).toEqual(["unknown", "unknown"]);
  expect(wordsDrawn()).toContain("Hawks");
});

test("a narrow widget has the short layout, and opens its game", async () => {
  const { widgetTask } = await closedPhone();
  await widgetTask({ widgetAction: "WIDGET_RESIZED", width: 160 });
  expect(wordsDrawn()).toEqual(["WED, JAN 13", "9:15 pm", "vs Otters", "Night Owls", "In", "Out"]);
  expect(mockDrawn.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "laceup://games/a" },
  });
  expect(partsOf(mockDrawn).filter(({ clickAction }) => clickAction === "CHOOSE")).toMatchObject(
    Array(2).fill({ width: 0, weight: 1, height: 44 }),
  );
});

test("the task at each game's end moves the widget on, and at last to no games", async () => {
  const { device, coldStart } = await closedPhone();
  device.clock.set("2027-01-13T22:15");
  await coldStart("LaceupGlanceRefresh");
  expect(wordsDrawn()).toContain("Hawks");
  device.clock.set("2027-01-20T21:00");
  await coldStart("LaceupGlanceRefresh");
  expect(wordsDrawn()).toContain("No games coming up");
});

test("Out from the tile or a shortcut cancels the reminder and redraws the widget", async () => {
  const { device, coldStart, saved, pending } = await closedPhone();
  mockModule.inbox = [{ gameId: "a", value: "out", tappedAt: device.clock.now() }];
  await coldStart("LaceupGlanceRefresh");
  expect([await saved("a"), pending()]).toEqual(["out", ONLY_SECOND_GAME]);
  expect(wordsDrawn()).toContain("✕ Out");
});

test("when storage won't open, a tap says so and a new widget asks for the app", async () => {
  const { device, tap, widgetTask, pending } = await closedPhone();
  jest.spyOn(console, "warn").mockImplementation();
  const toast = jest.spyOn(ToastAndroid, "show").mockImplementation();
  jest.spyOn(device, "openDatabase").mockRejectedValue(new Error("Disk full"));
  await tap("Out")();
  expect(toast.mock.calls[0][0]).toMatch(/Couldn't save/);
  await widgetTask({ widgetAction: "WIDGET_ADDED" });
  expect(wordsDrawn()).toContain("Open Laceup to see your next game.");
  expect(pending()).toHaveLength(4);
});

test("on iOS, a running app takes a choice in as soon as it hears of it", async () => {
  const { device, coldStart, saved, pending } = await closedPhone("ios");
  mockModule.inbox = [{ gameId: "a", value: "out", tappedAt: device.clock.now() }];
  await coldStart("onChoice");
  await waitFor(() => expect(pending()).toEqual(ONLY_SECOND_GAME), { timeout: 20_000 });
  expect(await saved("a")).toBe("out");
});
