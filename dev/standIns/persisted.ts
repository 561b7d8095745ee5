import { createStore, type StoreApi } from "zustand";
import { persist } from "zustand/middleware";

/** State of the pretend phone. Like a real phone's, it outlives the app. */
export const persisted = <State extends object>(name: string, initial: State): StoreApi<State> =>
  createStore<State>()(persist(() => initial, { name: `device/${name}` }));
