const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { buildSync } = require("esbuild");

const FILES = require("../src/scans/engine/files.json");

/**
 * Writes public/scanner.js in an Expo project: the PDF and picture reader's web worker, with its WebAssembly, model
 * and fonts inside it. Both Metro configs call this, so that every run and build has it.
 */
module.exports = function buildScanner(projectRoot) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, "../src/scans/worker.ts")],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16.4", "chrome100"],
    // Tesseract and pdf.js reach for these only in Node.
    external: ["fs", "path", "crypto"],
    logOverride: { "empty-import-meta": "silent" },
  });
  const packed = Object.fromEntries(
    Object.entries(FILES).map(([name, source]) => [name, readFileSync(require.resolve(source), "base64")]),
  );
  const parts = JSON.stringify([`const PACKED_FILES = ${JSON.stringify(packed)};`, outputFiles[0].text]);

  const folder = path.join(projectRoot, "public");
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    path.join(folder, "scanner.js"),
    `var laceupScannerUrl = URL.createObjectURL(new Blob(${parts}, { type: "text/javascript" }));`,
  );
};
