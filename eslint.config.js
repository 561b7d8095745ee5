const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const importSort = require("eslint-plugin-simple-import-sort");

/** The folders of src/, the lowest first. Each may import only those before it. */
const LAYERS = [
  ...["lib", "theme", "components", "records"],
  ...["sports", "venues", "teams", "games"],
  ...["reminders", "calendar", "glance"],
  ...["highlights", "logs", "stats", "share", "achievements", "recap"],
  ...["imports", "patterns", "readers", "scans", "sources"],
  ...["ask", "sync", "backup"],
  ...["screens", "device"],
];

const TESTS = ["**/__tests__/**", "test/**"];

const noStandIns = {
  regex: "^(\\.\\./)+(dev|test|bench)/",
  message: "Stand-ins are handed in by the dev entry.",
};
const noDevice = { regex: "^@/device", message: "Only the phone's entry imports the device adapters." };
const noReachingIn = {
  regex: "^@/(?!lib/|device/|components/ui$)[^/]+/(?!(hooks|components)$)",
  message: "A feature is imported through its index, its hooks or its components.",
};
const noReact = {
  regex: "^(react$|react-|expo|@expo|@react-|@notifee|nativewind|zustand$)|(^|/)(hooks|components)(/|$)",
  message: "Rules import neither React nor a native library.",
};

const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const borders = LAYERS.flatMap((layer, index) => {
  const noClimbing = {
    regex: `^@/(${LAYERS.slice(index).join("|")})(/|$)|^(\\.\\./)+(app|server)/`,
    message: `${layer} may import only the layers below it.`,
  };
  const always = [noStandIns, noReachingIn, noClimbing];
  const everyFile = { files: [`src/${layer}/**`], ignores: TESTS, rules: forbid(...always) };
  const rules = {
    files: [`src/${layer}/**/*.ts`],
    ignores: [...TESTS, "**/hooks.ts", "**/hooks/**", "**/components/**"],
    rules: forbid(...always, noReact),
  };
  return layer === "device" ? [everyFile] : [everyFile, rules];
});

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/public", ".cache", "ios", "android", "test-results"]),
  expo,
  {
    plugins: { "simple-import-sort": importSort },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "max-lines": ["error", { max: 300, skipBlankLines: true }],
      // These parse every dependency to find what the compiler and the tests find anyway.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "inline-type-imports", disallowTypeAnnotations: false },
      ],
    },
  },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{6,8}$/i]", message: "Colours live in the theme." },
        {
          selector:
            "JSXOpeningElement:has(> JSXAttribute[name.name='className']) > JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrayExpression",
          message:
            "NativeWind pushes classes into a style array, which React Compiler reuses. Pass one object.",
        },
      ],
    },
  },
  { files: ["app/**", "server/**"], ignores: TESTS, rules: forbid(noStandIns, noDevice) },
  { files: ["dev/**"], ignores: TESTS, rules: forbid(noDevice) },
  ...borders,
]);
