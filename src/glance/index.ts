export { createGlance, type Glance, type GlanceServices } from "./glance";
export { type Choice, choiceFor } from "./inbox";
export { type GlanceGame, OPEN_THE_APP, type Snapshot } from "./snapshot";
