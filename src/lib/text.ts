/** "1 game", "2 games". */
export const plural = (count: number, one: string, many: string = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "a", "a and b", "a, b and c". */
export const listOf = (items: readonly string[], conjunction: string = "and"): string =>
  items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} ${conjunction} ${items.at(-1)}`;

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** Two names are the same when their keys are: case, spacing, apostrophes and a leading "The" don't count. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^\s*the\s+(?=\S)/, "")
    .replace(/[\s'‘’ʼ`]/g, "");

/** Two letters for a crest: "Night Owls" gives NO and "The Otters" OT. */
export function initialsOf(name: string): string {
  const words = name.replace(/^\s*the\s+(?=\S)|['’]/gi, "").match(/[\p{L}\p{N}]+/gu) ?? [name.trim() || "?"];
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...(words[0] ?? "")];
  return letters.slice(0, 2).join("").toUpperCase();
}
