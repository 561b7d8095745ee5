import { fakeNotifee } from "../../../../test/fakes/notifee";
import { SYSTEMS } from "../../../../test/simulations/reminders/player";
import { testClock } from "../../../../test/support/device";
import { createAdapter } from "../adapter";

const extras = { category: "gameAtVenue", arming: { dueAt: 1, zone: "UTC", exact: true, launch: "first" } };

describe.each(SYSTEMS)("on %s", (system) => {
  function onFake() {
    const clock = testClock();
    const notifee = fakeNotifee(system, clock);
    return { ...createAdapter(notifee.library, system), notifee, soon: clock.now() + 60_000 };
  }

  test("a player's text stays text, and is listed as it was given", async () => {
    const { notifier, notifee, soon } = onFake();
    const text = { id: "reminder:a:b", title: "<b>Salt</b> &amp; Pepper", body: "Rink <3" };
    await notifier.schedule(text.id, soon, text.title, text.body, extras);
    expect(await notifier.pending()).toEqual([{ ...text, arming: extras.arming }]);
    notifee.fireNextAlarm();
    expect(notifee.showing()).toMatchObject([
      { ...text, sounds: true, buttons: ["In", "Out", "Directions"] },
    ]);
  });

  test.each([NaN, 0])("the time %s is a rejection, not a throw or a dead alarm", async (fireAt) => {
    const { notifier, notifee } = onFake();
    await expect(notifier.schedule("nudge:a", fireAt, "", "", extras)).rejects.toThrow();
    expect(notifee.pending()).toEqual([]);
  });

  test("an id can be scheduled straight after it was cancelled", async () => {
    const { notifier, notifee, soon } = onFake();
    await notifier.schedule("nudge:a", soon, "Old", "Text", extras);
    await notifier.cancel("nudge:a");
    expect(await notifier.pending()).toEqual([]);
    await notifier.schedule("nudge:a", soon, "New", "Text", extras);
    notifee.endProcess();
    expect(notifee.pending()).toMatchObject([{ title: "New" }]);
  });

  test("a delivery starts a pass, and a create does not", async () => {
    const { notifier, listen, notifee, soon } = onFake();
    const refresh = jest.fn();
    notifee.inForeground = true;
    listen(async () => ({ refresh }));
    await notifier.schedule("nudge:a", soon, "Title", "Text", extras);
    await notifier.pending();
    expect(refresh).not.toHaveBeenCalled();
    notifee.fireNextAlarm();
    await notifier.pending();
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test("a press whose event was lost is still found at launch, once", async () => {
    const { notifier, notifee } = onFake();
    await notifier.show("nudge:a", "Title", "Text", "plain");
    await notifee.press("nudge:a");
    expect(await notifier.launchPress()).toEqual({ id: "nudge:a", button: null, opensApp: true });
    expect(await notifier.launchPress()).toBeNull();
  });

  test("Notifee's own JavaScript accepts every call and passes on what matters", async () => {
    const answers = {
      getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
      ANDROID_API_LEVEL: 35,
    };
    const sent = {};
    const native = new Proxy(answers, {
      get: (_, name) =>
        name === "ANDROID_API_LEVEL"
          ? answers[name]
          : async (...given) => ((sent[name] = given), answers[name] ?? []),
    });
    class Emitter {
      addListener() {}
    }
    jest.resetModules();
    jest.doMock("react-native/Libraries/vendor/emitter/EventEmitter", () => Emitter);
    jest.doMock("react-native", () => ({
      Platform: { OS: system },
      NativeModules: { NotifeeApiModule: native },
      NativeEventEmitter: Emitter,
      AppRegistry: { registerHeadlessTask() {} },
    }));
    globalThis.__DEV__ = false;
    const { notifier } = jest.requireActual("..").reminderServices;

    expect(await notifier.access()).toMatchObject({ granted: true, exactAlarms: true });
    await notifier.requestPermission();
    await notifier.schedule("reminder:a", Date.now() + 60_000, "Title", "Text", extras);
    await notifier.show("test", "Title", "Text", "plain");
    await Promise.all([
      notifier.cancel("a"),
      notifier.dismiss("a"),
      notifier.cancelAll(),
      notifier.pending(),
    ]);
    await Promise.all([notifier.showing(), notifier.openSettings("alarms"), notifier.openSettings("nudges")]);

    const opening = (id) => ({ id, launchActivity: "default" });
    expect(sent).toMatchObject(
      system === "ios"
        ? {
            createTriggerNotification: [{ ios: { categoryId: "gameAtVenue", sound: "default" } }, {}],
            setNotificationCategories: [[{}, { actions: [{ foreground: true }, { foreground: true }] }, {}]],
          }
        : {
            createTriggerNotification: [
              {
                android: {
                  channelId: "reminders",
                  pressAction: opening("default"),
                  actions: [{}, {}, { pressAction: opening("directions") }],
                },
              },
              { alarmManager: { type: 3 } },
            ],
            createChannels: [
              [
                { id: "reminders", sound: "default" },
                { id: "nudges", sound: "default" },
              ],
            ],
            openNotificationSettings: ["nudges"],
            openAlarmPermissionSettings: [],
          },
    );
  });
});
