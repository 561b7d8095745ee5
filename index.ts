import "./global.css";

import { registerRootComponent } from "expo";

import { refreshInBackground } from "@/device/background";
import { calendarServices } from "@/device/calendar";
import { coreServices } from "@/device/core";
import { glanceServices, listenForGlance } from "@/device/glance";
import { highlightServices } from "@/device/highlights";
import { onForeground, setSystemAppearance } from "@/device/lifecycle";
import { listenForNotifications, reminderServices } from "@/device/reminders";
import { scanServices } from "@/device/scans";
import { sourceServices } from "@/device/sources";
import { syncServices } from "@/device/sync";
import { systemServices } from "@/device/system";
import { venueServices } from "@/device/venues";

import { createApp } from "./app/createApp";

const { App, open } = createApp({
  ...coreServices,
  ...systemServices,
  ...venueServices,
  ...reminderServices,
  ...calendarServices,
  ...glanceServices,
  ...highlightServices,
  ...sourceServices,
  ...scanServices,
  ...syncServices,
  hasOnDeviceAssistance: true,
  onForeground,
  setSystemAppearance,
});

// The system can start the app for any of these three with no screen, so they are registered here.
listenForNotifications(open);
listenForGlance(open);
refreshInBackground(async () => (await open()).refresh());

registerRootComponent(App);
