import { cached } from "@/lib/memo";
import { perWord, type Read, textAt, type Tokens } from "@/lib/reading";

/** Gives the index after the longest of its wordings that starts at a token, or the same index if none does. */
export type Saying = Worded & ((tokens: Tokens, at: number) => number);
export type Worded = { firstWords: () => Iterable<string> };

type Row<Value> = [meaning: Value, ...wordings: string[]];
type Branch<Value> = { value: Value | null; next: Map<string, Branch<Value>> };

function grow<Value>(branch: Branch<Value>, [slot, ...rest]: readonly string[], value: Value): void {
  if (slot === undefined) {
    branch.value = value;
    return;
  }
  const isOptional = slot.endsWith("?");
  if (isOptional) grow(branch, rest, value);
  for (const word of (isOptional ? slot.slice(0, -1) : slot).split("|")) {
    const child = branch.next.get(word) ?? { value: null, next: new Map() };
    branch.next.set(word, child);
    grow(child, rest, value);
  }
}

function treeOf<Value>(rows: readonly Row<Value>[]): Branch<Value> {
  const root: Branch<Value> = { value: null, next: new Map() };
  for (const [meaning, ...wordings] of rows)
    for (const wording of wordings) grow(root, wording.split(" "), meaning);
  return root;
}

/**
 * Reads the longest wording in a table and gives its meaning. A wording is a run of tokens, where `a|b` is either
 * and `a?` is optional: "no game|games on?".
 */
export function phrasebook<Value>(
  ...rows: Row<Value>[]
): Worded & ((tokens: Tokens, at: number) => Read<Value> | null) {
  const root = cached<void, Branch<Value>>(() => treeOf(rows));
  const branchAt = perWord((word) => root().next.get(word) ?? null);
  const read = (tokens: Tokens, at: number): Read<Value> | null => {
    let longest: Read<Value> | null = null;
    let branch = branchAt(tokens, at);
    while (branch) {
      at++;
      if (branch.value !== null) longest = { value: branch.value, next: at };
      branch = branch.next.size > 0 ? (branch.next.get(textAt(tokens, at)) ?? null) : null;
    }
    return longest;
  };
  return Object.assign(read, { firstWords: () => root().next.keys() });
}

export function saying(...wordings: string[]): Saying {
  const read = phrasebook([true, ...wordings]);
  const after = (tokens: Tokens, at: number): number => read(tokens, at)?.next ?? at;
  return Object.assign(after, { firstWords: read.firstWords });
}

export const says = (wording: Saying, tokens: Tokens, at: number): boolean => wording(tokens, at) > at;

export const ROW_LABEL = saying("week|wk|game|match|round #?", "#");
export const AND = saying(",? and|&|+");
export const LIST_LINK = saying(",? and|&|+", ",|/");
export const RANGE_LINK = saying("-|to|through|thru|until|till|til", "- >", "→");
