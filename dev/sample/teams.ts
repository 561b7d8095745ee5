import type { RecordInput } from "@/records";
import { TEAM_COLORS } from "@/theme";

export type SampleTeam = Pick<RecordInput<"team">, "id" | "name" | "sportId" | "role" | "color"> & {
  venue: Omit<RecordInput<"venue">, "id">;
  opponents: string[];
  /** Days from today to its next game day. */
  inDays: number;
  /** One start, or two for doubleheaders. */
  times: string[];
  note?: string;
};

export const SAMPLE_TEAMS: SampleTeam[] = [
  {
    id: "night-owls",
    name: "Night Owls",
    sportId: "ice-hockey",
    role: "skater",
    color: TEAM_COLORS.Blue,
    venue: { name: "Riverside Arena, Rink 2", address: "400 River Road", lat: 42.3736, lng: -71.1097 },
    opponents: ["Otters", "Blue Herons", "Ice Cats", "Rusty Blades", "Zambronis"],
    inDays: 0,
    times: ["21:15"],
    note: "Dark jerseys",
  },
  {
    id: "dink-dynasty",
    name: "Dink Dynasty",
    sportId: "pickleball",
    role: "doubles",
    color: TEAM_COLORS.Orange,
    venue: { name: "Maple Street Courts", address: "18 Maple Street", notes: "Park behind the library" },
    opponents: ["Kitchen Crew", "Soft Hands", "Third Shot Club", "Net Gains"],
    inDays: 3,
    times: ["10:00"],
  },
  {
    id: "sandlot-saints",
    name: "Sandlot Saints",
    sportId: "softball",
    role: "batter",
    color: TEAM_COLORS.Green,
    venue: { name: "Diamond 3" },
    opponents: ["Base Invaders", "Sunday Funday", "Pitch Please", "Bat Attitudes"],
    inDays: 5,
    times: ["18:30", "19:45"],
  },
  {
    id: "harbor-seals",
    name: "Harbor Seals",
    sportId: "ice-hockey",
    role: "goalie",
    color: TEAM_COLORS.Teal,
    venue: { name: "Harborview Ice Center", address: "2 Pier Avenue" },
    opponents: ["Polar Bears", "Puck Norris", "Old Timers"],
    inDays: 4,
    times: ["19:40"],
  },
];
