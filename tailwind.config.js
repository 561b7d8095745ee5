const { spacing } = require("tailwindcss/defaultTheme");

const colors = require("./src/theme/colors.json");

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value, key)]));

const LEADINGS = { 12: 16, 14: 20, 15: 21, 16: 22, 18: 25, 22: 28, 28: 36, 32: 40, 44: 54, 64: 76 };

/** What `maxFontSizeMultiplier` does for capped text on a phone, which a browser ignores. */
function cappedText({ addComponents }) {
  if ((process.env.NATIVEWIND_OS ?? "web") !== "web") return;
  const capped = (size) => `min(${size / 16}rem, ${size * 1.25}px)`;
  for (const [size, leading] of Object.entries(LEADINGS)) {
    addComponents({ [`.capped.text-${size}`]: { fontSize: capped(size), lineHeight: capped(leading) } });
  }
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ["./{app,src}/**/*.{ts,tsx}", "./dev/{panel,standIns}/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  plugins: [cappedText],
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
    fontSize: mapValues(LEADINGS, (leading, size) => [`${size / 16}rem`, `${leading / 16}rem`]),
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
