import { textAt, type Tokens } from "@/lib/reading";

/** Gives the index after the longest of its wordings that starts at a token, or the same index if none does. */
export type Saying = (tokens: Tokens, at: number) => number;

type Branch = { isEnd: boolean; next: Map<string, Branch> };

function grow(branch: Branch, slots: readonly string[]): void {
  const [slot, ...rest] = slots;
  if (slot === undefined) {
    branch.isEnd = true;
    return;
  }
  const isOptional = slot.endsWith("?");
  if (isOptional) grow(branch, rest);
  for (const word of (isOptional ? slot.slice(0, -1) : slot).split("|")) {
    const child = branch.next.get(word) ?? { isEnd: false, next: new Map() };
    branch.next.set(word, child);
    grow(child, rest);
  }
}

/** Each row is a run of tokens, where `a|b` is either and `a?` is optional: "no game|games on?". */
export function saying(...rows: string[]): Saying {
  const root: Branch = { isEnd: false, next: new Map() };
  return (tokens, at) => {
    // Built on first use, to keep it out of the app's launch.
    if (root.next.size === 0) for (const row of rows) grow(root, row.split(" "));
    let longest = at;
    for (
      let branch = root.next.get(textAt(tokens, at));
      branch;
      branch = branch.next.get(textAt(tokens, at))
    ) {
      at++;
      if (branch.isEnd) longest = at;
    }
    return longest;
  };
}

export const says = (wording: Saying, tokens: Tokens, at: number): boolean => wording(tokens, at) > at;

export const AND = saying(",? and|&|+");
export const LIST_LINK = saying(",? and|&|+", ",|/");
export const RANGE_LINK = saying("-|to|through|thru|until|till|til", "- >", "→");
