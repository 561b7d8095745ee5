import { sport } from "../define";
import { batter } from "./batting";
import { pitcher } from "./pitching";

const DIAMOND = {
  roles: [batter, pitcher],
  combinesRoles: true,
  deciders: { overtime: "Extra innings" },
} as const;

export const baseball = sport({
  ...DIAMOND,
  id: "baseball",
  name: "Baseball",
  aliases: ["hardball"],
  icon: "baseball-bat",
  regulation: { length: 9, unit: "innings" },
});

export const softball = sport({
  ...DIAMOND,
  id: "softball",
  name: "Softball",
  aliases: ["slowpitch", "slo-pitch", "fastpitch"],
  icon: "baseball",
  regulation: { length: 7, unit: "innings" },
});
