module.exports = {
  name: "Laceup",
  slug: "laceup-dev",
  scheme: "laceup",
  platforms: ["web"],
  web: { output: "single", favicon: require.resolve("../assets/icon.png") },
  experiments: { reactCompiler: true },
};
