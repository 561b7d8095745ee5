import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { attempt } from "@/components/ui";
import { gameById } from "@/games";
import { useCore } from "@/records/hooks";
import { openDirections, venueOf } from "@/venues";
import { useVenueServices } from "@/venues/hooks";

import { useReminders } from "../hooks";
import type { Destination } from "../presses";

/** Opens the screen that a pressed notification leads to, whether the press came before the screens or after. */
export function usePressNavigation(): void {
  const navigation = useNavigation();
  const reminders = useReminders();
  const { records } = useCore();
  const { mapApp } = useVenueServices();
  const destination = useStore(reminders.destination);

  const go = useEffectEvent((to: Destination) => {
    reminders.clearDestination();
    if (to.screen === "Reminders") return navigation.navigate("Reminders");
    const { screen, gameId } = to;
    // Navigating would reuse a screen that is open on another game, and lose a half-typed log.
    navigation.dispatch(({ routes, index }) => {
      const params = routes[index]?.params;
      return params && "gameId" in params && params.gameId === gameId
        ? CommonActions.navigate(screen, { gameId })
        : StackActions.push(screen, { gameId });
    });
    const tables = records.store.getState();
    const game = gameById(tables, gameId);
    const venue = to.withDirections && game && venueOf(tables, game);
    if (venue) void attempt(openDirections(mapApp, venue), "Couldn't open a map app on this device.");
  });

  useEffect(() => void attempt(reminders.followLaunchPress()), [reminders]);

  useEffect(() => {
    if (!destination) return;
    // At launch the navigator is ready only once the effects of everything inside it have run.
    const timer = setTimeout(() => go(destination));
    return () => clearTimeout(timer);
  }, [destination]);
}
