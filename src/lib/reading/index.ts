export * from "./dates";
export * from "./find";
export * from "./names";
export * from "./numbers";
export * from "./order";
export * from "./times";
export * from "./tokens";
