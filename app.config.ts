import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import colors from "./src/theme/colors.json";

const APP_ID = process.env.LACEUP_APP_ID ?? "app.laceup";
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const WIDGET_FONTS = ["600SemiBold", "700Bold"].map(
  (weight) => `./node_modules/@expo-google-fonts/open-sans/${weight}/OpenSans_${weight}.ttf`,
);

/** Libraries declare these for parts of themselves that Laceup doesn't use. */
const UNUSED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "WRITE_EXTERNAL_STORAGE",
];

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
  ios: { bundleIdentifier: APP_ID, appleTeamId: process.env.APPLE_TEAM_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
      monochromeImage: "./assets/icon-foreground.png",
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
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
    // This also gives the app its App Group, which the widget shares. Naming the group here would list it twice.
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
    ["./plugins/withAppleGlance", { fonts: WIDGET_FONTS }],
    "@bacons/apple-targets",
    [
      "react-native-android-widget",
      {
        fonts: WIDGET_FONTS,
        widgets: [
          {
            name: "NextGame",
            label: "Next game",
            description: "See your next game and say In or Out.",
            previewImage: "./modules/glance/widget-preview.png",
            minWidth: "140dp",
            minHeight: "150dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            maxResizeHeight: "280dp",
            resizeMode: "horizontal|vertical",
            // It is redrawn on every change and as each game ends. This catches a change of zone or clock.
            updatePeriodMillis: 6 * 60 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
