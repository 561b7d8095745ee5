import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import colors from "./src/theme/colors.json";

const APP_ID = "app.laceup";
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: "Laceup",
  slug: "laceup",
  scheme: "laceup",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  primaryColor: colors.light.brand,
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
      monochromeImage: "./assets/icon-foreground.png",
    },
    blockedPermissions: ["CAMERA", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 190, backgroundColor: colors.fixed.band },
    ],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Laceup keeps the photos you pick as game highlights, and reads schedules from the screenshots you pick.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: "Laceup adds your games to your calendar and moves them when their times change.",
        remindersPermission: false,
      },
    ],
    [
      "expo-share-intent",
      {
        iosShareExtensionName: "Import to Laceup",
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 20,
          NSExtensionActivationSupportsFileWithMaxCount: 20,
        },
        preprocessorInjectJS:
          "metas.renderedPage = document.contentType === 'text/html' ? document.documentElement.outerHTML : '';",
        androidIntentFilters: ["text/*", "image/*", "application/*"],
        androidMultiIntentFilters: ["image/*"],
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    "expo-background-task",
  ],
};

export default config;
