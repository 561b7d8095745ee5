const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(ios|android|dist|bench|dev/dist|\\.cache)/"],
};

const esmOnly =
  "uuid|@exodus/bytes|htmlparser2|domhandler|domutils|dom-serializer|domelementtype|entities|postgrator|react-error-boundary";
const untranspiled =
  "(jest-)?react-native|@react-native|@react-navigation|@?expo|nativewind|@shopify|standard-navigation";

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "rules",
      // Through the sandbox, each lookup of `Math` is slow enough to drag the picture tests out.
      sandboxInjectedGlobals: ["Math"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
      transformIgnorePatterns: [`/node_modules/(?!.*(${esmOnly})/)`],
    },
    {
      ...shared,
      displayName: "components",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx"],
      setupFilesAfterEnv: ["<rootDir>/test/support/componentSetup.ts"],
      transformIgnorePatterns: [`/node_modules/(?!${untranspiled}|.*(${esmOnly})/)`],
    },
  ],
};
