import type * as Notifee from "@notifee/react-native";

export type Library = typeof Notifee;
export type Notification = Notifee.Notification;
export type NotifeeEvent = Notifee.Event;

export type System = "ios" | "android";
