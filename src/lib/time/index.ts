export * from "./clock";
export * from "./days";
export * from "./formats";
export * from "./zones";
