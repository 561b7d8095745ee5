import { createStore } from "zustand";

export type PanelName = "Device" | "Notifications" | "Calendar" | "Widget" | "Sync";

export const shownPanel = createStore<PanelName | null>(() => null);

export const openPanel = (name: PanelName): void => shownPanel.setState(name, true);
export const closePanel = (): void => shownPanel.setState(null, true);
