import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

import { choiceFor, createGlance, OPEN_THE_APP } from "@/glance";

import config from "../../app.config";
import widgetTarget from "../../targets/widget/expo-target.config";
import { fakeGlanceStore } from "../fakes/glance";
import { testCore } from "../support/device";
import { addGame, addTeam } from "../support/records";

// No compiler has seen the Swift or the Kotlin. These tests check their syntax and their names, not their types.
registerDynamicLanguage({ swift, kotlin });

const FILES = ["targets", "modules", "src/device/glance"]
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => !file.includes("/build/"));
const CODE = FILES.filter((file) => /\.(swift|kt)$/.test(file));

const source = (ending: string) =>
  FILES.filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");

/** Each distinct first group of the pattern, sorted. Finding nothing is a failure. */
function found(text: string, pattern: RegExp) {
  const names = [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();
  expect(names).not.toEqual([]);
  return names;
}

/** The parser marks what it can't place as an error, and makes up an empty node for what is missing. */
function faultsIn(node) {
  const { start, end } = node.range();
  const faulty = node.kind() === "ERROR" || start.index === end.index;
  return faulty ? [`line ${start.line + 1}: ${node.kind()}`] : node.children().flatMap(faultsIn);
}

const keysOf = (...objects: object[]) => [...new Set(objects.flatMap(Object.keys))].sort();

let samples;
beforeAll(async () => {
  const { core, clock } = await testCore();
  await addTeam(core);
  await addGame(core, "2027-01-13T21:15");
  const glanceStore = fakeGlanceStore();
  const glance = createGlance(core, { glanceStore });
  glanceStore.inbox = [choiceFor(glance.snapshot().games[0], "in", clock.now())];
  await glance.reconcile();
  const Snapshot = glanceStore.snapshot();
  const [game] = Snapshot.games;
  const [Choice] = glanceStore.inbox;
  samples = {
    Snapshot,
    GlanceGame: game,
    Side: game.us,
    Message: Snapshot.empty,
    Planned: game.notifications[0],
    Choice,
  };
});

test.each(CODE)("%s parses, and would not with a bracket less", (file) => {
  const faults = (text: string) => faultsIn(parse(file.endsWith(".kt") ? "kotlin" : "swift", text).root());
  const text = readFileSync(file, "utf8");
  expect(faults(text)).toEqual([]);
  expect(faults(text.replace(/\}\s*$/, ""))).not.toEqual([]);
});

describe("Swift", () => {
  function expectToDecode(value, type: string) {
    if (type === "String") return expect(value).toEqual(expect.any(String));
    if (type === "Int64") return expect(Math.trunc(value)).toBe(value);
    if (type === "Availability") return expect(keysOf(samples.GlanceGame.answers)).toContain(value);
    const [, keyed, item] = /^\[(String: )?(\w+)\]$/.exec(type) ?? [];
    if (!item) return expect(keysOf(value)).toEqual(keysOf(samples[type]));
    expect(Array.isArray(value)).toBe(!keyed);
    for (const each of Object.values(value)) expectToDecode(each, item);
  }

  test.each(["Snapshot", "GlanceGame", "Side", "Message", "Planned", "Choice"])(
    "%s has TypeScript's fields and types",
    (name) => {
      const [body] = found(source("Snapshot.swift"), new RegExp(`struct ${name}: \\w+ \\{([^}]+)`, "g"));
      const fields = Object.fromEntries(
        found(body, /(?:let|var) (.+)/g).map((field) => field.split(/: (.+)/)),
      );
      expect(keysOf(fields)).toEqual(keysOf(samples[name]));
      for (const [field, type] of Object.entries(fields)) expectToDecode(samples[name][field], type);
    },
  );

  test("spells availability, the scheme and the first message as TypeScript does", () => {
    const text = source("Snapshot.swift");
    expect(found(text, /case (?:\w+ = ")?(\w+)/g)).toEqual(keysOf(samples.GlanceGame.answers));
    expect(text).toContain(`title: "${OPEN_THE_APP.title}", detail: "${OPEN_THE_APP.detail}"`);
    expect(found(source(".swift") + samples.GlanceGame.link, /(\w+):\/\//g)).toEqual([config.scheme]);
  });

  test("the pod and the intents meet at one group, two files and one notification", () => {
    for (const pattern of [/GroupIdentifier: (.+)\)/g, /"([\w-]+\.json)"/g, /Notification\.Name\("(\w+)"/g]) {
      expect(found(source("GlanceModule.swift"), pattern)).toEqual(
        found(source("GlanceStore.swift"), pattern),
      );
    }
    const { bundleIdentifier, entitlements } = widgetTarget(config);
    const [prefix] = found(source("GlanceStore.swift"), /GroupIdentifier: "(.+)" \+ appId/g);
    expect(Object.values(entitlements)).toEqual([[prefix + config.ios.bundleIdentifier]]);
    expect(found(source("GlanceStore.swift"), /Occurrences\(of: "(.+?)"/g)).toEqual([bundleIdentifier]);
  });

  test("sends the event that TypeScript listens for", () => {
    const events = found(source("GlanceModule.swift"), /(?:Events|sendEvent)\("(\w+)"/g);
    expect(events).toEqual(found(source("index.ts"), /addListener\("(\w+)"/g));
  });

  test("names exactly the colours that prebuild makes", () => {
    const uses = found(source(".swift"), /(?:Color\(|tone: )([^),\n]+)/g).join();
    expect(found(uses, /"([a-z-]+)"/g)).toEqual(keysOf(widgetTarget(config).colors));
  });
});

describe("Kotlin", () => {
  test("reads only fields that TypeScript writes, as their types", () => {
    const fields = { ...samples.Snapshot, ...samples.GlanceGame, ...samples.Message, ...samples.Choice };
    const types = { String: "String", Number: "Long", Array: "JSONArray", Object: "JSONObject" };
    const getters = Object.entries(fields).map(
      ([name, value]) => `get${types[value.constructor.name]}("${name}")`,
    );
    expect(getters).toEqual(expect.arrayContaining(found(source(".kt"), /\.(get\w+\("\w+"\))/g)));
  });

  test("writes a choice as TypeScript reads it", () => {
    expect(found(source("Snapshot.kt"), /put\("(\w+)"/g)).toEqual(keysOf(samples.Choice));
    expect([...found(source("Snapshot.kt"), /const val \w+ = "(\w+)"/g), "unknown"]).toEqual(
      keysOf(samples.GlanceGame.answers),
    );
  });

  test("starts the task that TypeScript registers", () => {
    expect(found(source(".kt"), /HeadlessJsTaskConfig\("(\w+)"/g)).toEqual(
      found(source("index.ts"), /registerHeadlessTask\("(\w+)"/g),
    );
  });

  test("names only resources and classes that exist", () => {
    const uses = source(".kt") + source("AndroidManifest.xml") + source("expo-module.config.json");
    const drawables = FILES.filter((file) => file.includes("/drawable/")).map((file) =>
      basename(file, ".xml"),
    );
    expect(found(uses, /(?:R\.|@)string[./](\w+)/g)).toEqual(found(source("strings.xml"), /name="(\w+)"/g));
    expect(found(uses, /(?:R\.|@)drawable[./](\w+)/g)).toEqual(drawables.sort());
    expect(found(source(".kt"), /^class (\w+)/gm)).toEqual(
      expect.arrayContaining(found(uses, /"app\.laceup\.glance\.(\w+)"/g)),
    );
  });

  test("lets no other app make a choice", () => {
    const open = found(source("AndroidManifest.xml"), /(<[^>]+exported="true"[^>]*>)/g);
    expect(open).toEqual([
      expect.stringContaining('permission="android.permission.BIND_QUICK_SETTINGS_TILE"'),
    ]);
  });
});

test.each(["GlanceModule.swift", "GlanceModule.kt"])("%s is the module that TypeScript calls", (file) => {
  const adapter = source("index.ts");
  expect(found(source(file), / Name\("(\w+)"/g)).toEqual(found(adapter, />\("(\w+)"\)/g));
  expect(found(source(file), /AsyncFunction\S*\("(\w+)"/g)).toEqual(
    found(adapter, /native\.((?:read|write)\w+)/g),
  );
});
