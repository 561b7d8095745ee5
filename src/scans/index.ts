export { default as SCANNER_FILES } from "./engine/files.json";
export { createScanner } from "./engine/scanner";
