import type { Clock, Instant, Zone } from "@/lib/time";

import { persisted } from "./persisted";

/** What the pretend player answers when the system asks. "Granted" and "denied" have been answered already. */
export type Permission = "unasked" | "granted" | "denied";
export type PermissionName = "notifications" | "calendar" | "photos";

type DeviceState = Record<PermissionName, Permission> & {
  clockOffset: number;
  /** Null follows the browser. */
  zone: Zone | null;
  offline: boolean;
  assistance: boolean;
};

export const device = persisted<DeviceState>("state", {
  clockOffset: 0,
  zone: null,
  offline: false,
  assistance: true,
  notifications: "unasked",
  calendar: "unasked",
  photos: "unasked",
});

const browser = new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions();

export const clock: Clock = {
  now: () => Date.now() + device.getState().clockOffset,
  region: () => ({
    zone: device.getState().zone ?? browser.timeZone,
    locale: browser.locale,
    uses24Hours: !browser.hour12,
  }),
};

export const setClock = (now: Instant): void => device.setState({ clockOffset: now - Date.now() });

/** The system's prompt: allowed the first time, and a denial stands until the panel changes it. */
export function requestPermission(name: PermissionName): boolean {
  if (device.getState()[name] === "unasked") device.setState({ [name]: "granted" });
  return device.getState()[name] === "granted";
}

/** A change in the device panel counts as a trip to the system settings and back. */
export function onForeground(listener: () => void): () => void {
  const whenVisible = (): void => {
    if (document.visibilityState === "visible") listener();
  };
  document.addEventListener("visibilitychange", whenVisible);
  const unsubscribe = device.subscribe(() => listener());
  return () => {
    document.removeEventListener("visibilitychange", whenVisible);
    unsubscribe();
  };
}
