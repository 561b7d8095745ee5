import { execFileSync } from "node:child_process";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry, Linking } from "react-native";

import { openCore } from "@/records";
import { PALETTES } from "@/theme";

import { loadSample } from "../../dev/sample";

// The phone's own entry and adapters run here, with the styles that a phone gets. Only native code is replaced.
jest.mock("../../global.css", () => ({}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.requireActual("../support/database").memoryDatabase,
}));
jest.mock("@notifee/react-native", () => {
  const { clock } = jest.requireActual("@/device/core/clock");
  return { __esModule: true, ...jest.requireActual("../fakes/notifee").fakeNotifee("ios", clock).library };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: "America/New_York", uses24hourClock: false }],
  getLocales: () => [{ languageTag: "en-US" }],
}));
jest.mock("react-native-keychain", () => ({}));
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const glance = { ...jest.requireActual("../fakes/glance").fakeGlanceStore(), addListener() {} };
  return {
    ...expo,
    requireNativeModule: (name) => (name === "LaceupGlance" ? glance : expo.requireNativeModule(name)),
  };
});
jest.mock("react-native-maps", () => ({}));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {} }));

function loadNativeStyles() {
  const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli"), "-i", "global.css"], {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
  const { cssToReactNativeRuntimeOptions } = jest.requireActual("nativewind/dist/metro/common");
  const { cssToReactNativeRuntime } = jest.requireActual("react-native-css-interop/dist/css-to-rn");
  jest.requireActual("react-native-css-interop/dist/runtime/components");
  jest
    .requireActual("nativewind")
    .StyleSheet.registerCompiled(
      cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
    );
}

/** Loading every screen takes minutes on a slow machine with nothing cached. */
const PATIENCE = 600_000;

const follow = (path: string) =>
  act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: `laceup://${path}` });
  });

it(
  "starts from the phone's entry and draws its screens, styled, with a clean console",
  async () => {
    loadNativeStyles();
    const core = await openCore(jest.requireActual("@/device/core").coreServices);
    await loadSample(core, 60);
    const register = jest.spyOn(AppRegistry, "registerComponent");
    jest.requireActual("../../index");
    const App = register.mock.calls.findLast(([name]) => name === "main")[1]();
    // NativeWind logs a view that it has to remount.
    const complaints = ["error", "warn", "log"].map((level) => jest.spyOn(console, level));

    render(<App />);
    expect(await screen.findByText("Home", {}, { timeout: PATIENCE })).toHaveStyle({
      color: PALETTES.dark.gold,
      fontFamily: "OpenSans_700Bold",
      fontSize: 12,
      lineHeight: 16,
    });

    const tables = core.records.store.getState();
    const [[upcoming], [logged], [season]] = [tables.game, tables.log, tables.season].map((table) =>
      table.keys(),
    );
    const headings = {
      teams: "Teams",
      stats: "Stats",
      ask: "Ask",
      settings: "Settings",
      upcoming: "Upcoming",
      [`games/${upcoming}`]: "Reminders",
      [`games/${logged}/log`]: "Edit log",
      [`seasons/${season}`]: "Season in Review",
      "teams/night-owls": "Night Owls",
      "edit-team": "New team",
      highlights: "Highlights",
      "type?text=Wednesdays at 9pm vs Otters for 8 weeks": "8 games",
      import: "Import a schedule",
      reminders: "Coming up",
      "edit-game": "New game",
    };
    for (const [path, name] of Object.entries(headings)) {
      await follow(path);
      expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    }

    fireEvent.press(screen.getByRole("button", { name: /^Date:/ }));
    expect(screen.getByRole("button", { name: "Done" })).toHaveStyle({
      backgroundColor: PALETTES.light.brand,
    });
    for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
  },
  PATIENCE,
);
