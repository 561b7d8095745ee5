const { spacing } = require("tailwindcss/defaultTheme");

const colors = require("./src/theme/colors.json");

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value, key)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ["./{app,src}/**/*.{ts,tsx}", "./dev/{panel,standIns}/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...colors.fixed,
      ...mapValues(colors.light, (_, name) => `var(--${name})`),
    },
    // Only type is in rem, so that a browser's text size grows the text alone, as a phone's does.
    spacing: mapValues(spacing, (size) => (size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size)),
    fontSize: mapValues(
      { 12: 16, 14: 20, 15: 21, 16: 22, 18: 25, 22: 28, 28: 36, 32: 40, 44: 54, 64: 76 },
      (leading, size) => [`${size / 16}rem`, `${leading / 16}rem`],
    ),
    fontFamily: {
      regular: ["OpenSans_400Regular"],
      semibold: ["OpenSans_600SemiBold"],
      bold: ["OpenSans_700Bold"],
      script: ["Pacifico_400Regular"],
    },
    extend: {
      borderRadius: { control: "13px", card: "22px", sheet: "28px" },
      letterSpacing: { label: "1.5px" },
    },
  },
};
