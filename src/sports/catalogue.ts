import { derived, type Tables } from "@/records";

type Role = { id: string; name: string };

export type Sport = {
  id: string;
  name: string;
  /** A MaterialCommunityIcons name. */
  icon: string;
  roles: readonly Role[];
  /** The length of a full game, for sports whose rates need one. */
  regulation: { length: number; unit: "minutes" | "innings" } | null;
};

const roles = (...names: string[]): Role[] => names.map((name) => ({ id: name.toLowerCase(), name }));
const minutes = (length: number): Sport["regulation"] => ({ length, unit: "minutes" });
const innings = (length: number): Sport["regulation"] => ({ length, unit: "innings" });

const BUILT_IN: readonly Sport[] = [
  {
    id: "ice-hockey",
    name: "Ice hockey",
    icon: "hockey-sticks",
    roles: roles("Skater", "Goalie"),
    regulation: minutes(60),
  },
  {
    id: "roller-hockey",
    name: "Roller hockey",
    icon: "rollerblade",
    roles: roles("Skater", "Goalie"),
    regulation: minutes(60),
  },
  {
    id: "soccer",
    name: "Soccer",
    icon: "soccer",
    roles: roles("Outfield", "Keeper"),
    regulation: minutes(90),
  },
  { id: "basketball", name: "Basketball", icon: "basketball", roles: [], regulation: null },
  {
    id: "baseball",
    name: "Baseball",
    icon: "baseball-bat",
    roles: roles("Batter", "Pitcher"),
    regulation: innings(9),
  },
  {
    id: "softball",
    name: "Softball",
    icon: "baseball",
    roles: roles("Batter", "Pitcher"),
    regulation: innings(7),
  },
  {
    id: "volleyball",
    name: "Volleyball",
    icon: "volleyball",
    roles: roles("Hitter", "Setter", "Libero"),
    regulation: null,
  },
  { id: "tennis", name: "Tennis", icon: "tennis", roles: roles("Singles", "Doubles"), regulation: null },
  {
    id: "pickleball",
    name: "Pickleball",
    icon: "table-tennis",
    roles: roles("Doubles", "Singles"),
    regulation: null,
  },
];

const UNKNOWN: Sport = {
  id: "unknown",
  name: "Other sport",
  icon: "trophy-outline",
  roles: [],
  regulation: null,
};

export const allSports = derived(["sport"], ({ sport }): readonly Sport[] => [
  ...BUILT_IN,
  ...[...sport.values()].map(({ id, name }) => ({ ...UNKNOWN, id, name })),
]);

/** Never missing, since a team can sync before its custom sport does. */
export const sportById = (tables: Pick<Tables, "sport">, id: string): Sport =>
  allSports(tables).find((sport) => sport.id === id) ?? UNKNOWN;
