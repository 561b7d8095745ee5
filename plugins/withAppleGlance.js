const { copyFileSync, readFileSync } = require("node:fs");
const { basename, join } = require("node:path");

const { IOSConfig, withDangerousMod } = require("expo/config-plugins");

const TARGETS = join(__dirname, "../targets");

/**
 * What @bacons/apple-targets has no setting for: a Swift file in the app alone, where Siri's phrases must be
 * declared, and fonts in the widget.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ fonts: string[] }>}
 */
module.exports = (config, { fonts }) => {
  const withSiri = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: "Siri.swift",
    contents: readFileSync(join(TARGETS, "app/Siri.swift"), "utf8"),
    overwrite: true,
  });
  return withDangerousMod(withSiri, [
    "ios",
    (modConfig) => {
      for (const font of fonts) {
        copyFileSync(join(modConfig.modRequest.projectRoot, font), join(TARGETS, "widget", basename(font)));
      }
      return modConfig;
    },
  ]);
};
