import { enteredStats, type Sport, type Stat } from "@/sports";

/** A stat's label, with its role where the sport has another of that name: "Strikeouts as pitcher". */
export function distinctLabelOf(sport: Sport, { key, label }: Pick<Stat, "key" | "label">): string {
  if (!enteredStats(sport).some((other) => other.label === label && other.key !== key)) return label;
  const role = sport.roles.find(({ stats }) => stats.some((stat) => stat.key === key));
  return role && sport.roles.length > 1 ? `${label} as ${role.name.toLowerCase()}` : label;
}
