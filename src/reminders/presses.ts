import { createStore } from "zustand/vanilla";

import { setAvailability } from "@/games";
import type { Core, ReadableStore } from "@/records";

import { BUTTON_LABELS, idOf, readId } from "./kinds";
import type { Notifier, Press } from "./notifier";

export type Destination =
  { screen: "Reminders" } | { screen: "Game" | "LogGame"; gameId: string; withDirections: boolean };

export type Presses = {
  /** Resolves once what a button chose has been saved. */
  press: (press: Press) => Promise<void>;
  /** Where the latest press leads. It waits here until there is a screen to go there. */
  destination: ReadableStore<Destination | null>;
  clearDestination: () => void;
  /** Acts on the press that started the app, if one did. */
  followLaunchPress: () => Promise<void>;
};

function destinationOf({ id, button }: Press): Destination {
  const { kind, gameId } = readId(id);
  if (gameId === null) return { screen: "Reminders" };
  return { screen: kind === "nudge" ? "LogGame" : "Game", gameId, withDirections: button === "directions" };
}

export function createPresses(core: Core, notifier: Notifier): Presses {
  const destination = createStore<Destination | null>(() => null);

  /** There may be no screen on which to report a failure, so a notification does. */
  async function answer(gameId: string, value: "in" | "out"): Promise<void> {
    try {
      await setAvailability(core, gameId, value);
    } catch {
      const title = `Couldn't mark you ${BUTTON_LABELS[value]}`;
      await notifier.show(idOf("unsaved", gameId), title, "Tap to open the game and try again.", "plain");
    }
  }

  async function press(pressed: Press): Promise<void> {
    const { gameId } = readId(pressed.id);
    if (pressed.opensApp) destination.setState(destinationOf(pressed), true);
    if (gameId && (pressed.button === "in" || pressed.button === "out")) await answer(gameId, pressed.button);
  }

  return {
    press,
    destination,
    clearDestination: () => destination.setState(null, true),
    async followLaunchPress() {
      const pressed = await notifier.launchPress().catch(() => null);
      if (pressed) await press(pressed);
    },
  };
}
