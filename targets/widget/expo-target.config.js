const { dark, fixed, light } = require("../../src/theme/colors.json");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = ({ ios }) => ({
  type: "widget",
  name: "LaceupWidget",
  displayName: "Laceup",
  bundleIdentifier: ".widget",
  // The first version whose widgets can have buttons.
  deploymentTarget: "17.0",
  entitlements: { "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`] },
  colors: {
    band: fixed.band,
    "band-button": fixed["band-button"],
    brand: dark.brand,
    control: light.brand,
    gold: dark.gold,
    ink: dark.ink,
    muted: dark.muted,
    "on-brand": dark["on-brand"],
    "on-crest": fixed.white,
  },
});
