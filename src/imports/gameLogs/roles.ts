import { nameKey } from "@/lib/text";
import type { Role, Sport } from "@/sports";

/** A column that says what the player played as in each game, with the roles that each of its texts names. */
export type RoleColumn = { header: string; rolesIn: ReadonlyMap<string, readonly Role[]> };

const HEADERS = /^(roles?|pos|position|playedas)$/;

/** Empty unless every name in the cell is a role's. */
function rolesNamed(sport: Sport, cell: string): Role[] {
  const named = cell
    .split(/[,/&+]/)
    .map((text) =>
      sport.roles.find(({ name, aliases }) => [name, ...aliases].map(nameKey).includes(nameKey(text))),
    );
  const roles = sport.roles.filter((role) => named.includes(role));
  return named.every(Boolean) && (sport.combinesRoles || roles.length === 1) ? roles : [];
}

export function roleColumnOf(
  sport: Sport,
  columns: readonly { header: string; cells: readonly string[] }[],
): RoleColumn | undefined {
  return columns
    .filter(({ header }) => HEADERS.test(nameKey(header)))
    .map(({ header, cells }) => ({
      header,
      rolesIn: new Map([...new Set(cells)].map((cell) => [cell, rolesNamed(sport, cell)])),
    }))
    .find(({ rolesIn }) => [...rolesIn.values()].every((roles) => roles.length > 0));
}
