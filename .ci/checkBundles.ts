import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT = "dist";
const NOT_FOR_PHONES = /^\/?(dev|test|bench|server)\/|^\/?(src|app)\/.*__tests__/;

execSync(`npx expo export -p ios -p android --source-maps --no-bytecode --output-dir ${OUTPUT}`, {
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  stdio: ["ignore", "ignore", "inherit"],
});

for (const platform of ["ios", "android"]) {
  const folder = join(OUTPUT, "_expo/static/js", platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap(
      (file) => (JSON.parse(readFileSync(join(folder, file), "utf8")) as { sources: string[] }).sources,
    );
  assert(
    sources.some((source) => /^\/?src\/device\//.test(source)),
    `The ${platform} bundle has no device adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and no stand-in.`);
}
