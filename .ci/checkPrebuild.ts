import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { strFromU8, unzipSync } from "fflate";

const INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "modules",
  "plugins",
  "targets",
  "src/theme/colors.json",
];
const NOTIFEE_CORE = "node_modules/@notifee/react-native/android/libs";

/** docs/phone-builds.md says what each of these is for. */
const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_CALENDAR",
];
const IOS_USAGE_TEXTS = ["Calendars", "CalendarsFullAccess", "LocalNetwork", "PhotoLibrary"];

// Prebuild runs on a copy, so that it leaves a developer's own ios/ and android/ alone.
const copy = mkdtempSync(join(tmpdir(), "laceup-prebuild-"));
const generated = (file: string): string => readFileSync(join(copy, file), "utf8");
const assertGenerated = (file: string): void => assert(existsSync(join(copy, file)), `${file} is missing`);
const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name = ""]) => name).sort();

function checkIos(): void {
  const project = generated("ios/Laceup.xcodeproj/project.pbxproj");
  for (const entry of [
    "LaceupWidget.appex in Embed Foundation Extensions",
    "ImporttoLaceup.appex in Copy Files",
    "Siri.swift in Sources",
    ...readdirSync("targets/widget/_shared").map((file) => `_shared/${file}`),
  ]) {
    assert(project.includes(entry), `The Xcode project lacks ${entry}`);
  }
  for (const target of [
    "Laceup/Laceup",
    "ImporttoLaceup/ShareExtension",
    ".targets/LaceupWidget/generated",
  ]) {
    assert(
      project.includes(`CODE_SIGN_ENTITLEMENTS = ${target}.entitlements`),
      `${target}.entitlements is unused`,
    );
    assert.deepEqual(matches(generated(`ios/${target}.entitlements`), /<(?:key|string)>(.+?)</g), [
      "com.apple.security.application-groups",
      "group.app.laceup",
    ]);
  }
  for (const font of matches(generated("targets/widget/Info.plist"), /(\w+\.ttf)/g))
    assertGenerated(`targets/widget/${font}`);
  assertGenerated("targets/widget/Assets.xcassets/band.colorset");

  const info = generated("ios/Laceup/Info.plist");
  assert.deepEqual(matches(info, /<key>NS(\w+)UsageDescription/g), IOS_USAGE_TEXTS);
  assert(
    project.includes("Strip Local Network Keys for Release"),
    "A release would ask for the local network",
  );
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers.+<string>processing</s);
}

/** The manifests that Gradle merges in from packages, and from the archive in which Notifee ships its core. */
function libraryManifests(): string[] {
  const packages = readdirSync("node_modules").flatMap((name) =>
    name.startsWith("@") ? readdirSync(join("node_modules", name)).map((inner) => join(name, inner)) : name,
  );
  const inSource = [...packages.map((name) => join("node_modules", name)), "modules/glance"]
    .map((folder) => join(folder, "android/src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, "utf8"));
  const inArchives = readdirSync(NOTIFEE_CORE, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".aar"))
    .map((file) =>
      strFromU8(unzipSync(readFileSync(join(NOTIFEE_CORE, file)))["AndroidManifest.xml"] as Uint8Array),
    );
  return [...inSource, ...inArchives];
}

function checkAndroid(): void {
  const main = "android/app/src/main";
  const manifest = generated(`${main}/AndroidManifest.xml`);
  assert.match(manifest, /<receiver android:name="\.widget\.NextGame" android:exported="false"/);
  assertGenerated(`${main}/java/app/laceup/widget/NextGame.java`);
  assertGenerated(`${main}/res/xml/widgetprovider_nextgame.xml`);
  assertGenerated(`${main}/res/mipmap-xxhdpi/ic_launcher_monochrome.webp`);
  assertGenerated(`${main}/assets/fonts/OpenSans_700Bold.ttf`);

  const blocked = matches(manifest, /"([\w.]+)" tools:node="remove"/g);
  const declared = matches([manifest, ...libraryManifests()].join(), /<uses-permission[^>]*name="([\w.]+)"/g);
  assert.deepEqual(
    [...new Set(declared)].filter((name) => !blocked.includes(name)),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
}

/** The tile's service and the shortcuts' activity reach the app through the module's own manifest. */
function checkLinking(): void {
  for (const platform of ["apple", "android"]) {
    const linked = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, {
      encoding: "utf8",
    });
    assert(linked.includes("GlanceModule"), `modules/glance is not linked for ${platform}`);
  }
  assert.match(
    generated("modules/glance/android/src/main/AndroidManifest.xml"),
    /<service.+QS_TILE.+<activity/s,
  );
}

try {
  for (const input of INPUTS) cpSync(input, join(copy, input), { recursive: true });
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  execSync("npx expo prebuild --clean --no-install", {
    cwd: copy,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", LACEUP_APP_ID: undefined },
    stdio: "pipe",
    encoding: "utf8",
  });
  checkIos();
  checkAndroid();
  checkLinking();
  console.log("Prebuild has both extensions, the App Group, the widget, the tile and no unused permission.");
} finally {
  rmSync(copy, { recursive: true });
}
