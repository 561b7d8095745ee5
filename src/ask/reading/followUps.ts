import { SETTINGS } from "../query";
import { Phrase, type Tag, type Term } from "./terms";

/** A follow-up's words take the place of the earlier ones that play the same part. */
const PARTS: Tag[][] = [
  ["dates", "window"],
  ["measure", "record", "result", "summary", "unknown"],
  ["extreme", "current"],
  ["first", "last"],
  ["amount", "ordinal"],
  ["split", "span"],
  ["sport", "team", "role"],
  ["average", "perGame", "total"],
  ...(["opponent", "partner", "venue", "weekday", "start", "slot", "decider"] as const).map((tag) => [tag]),
];

const LINKS: Tag[] = ["and", "followUp", "vs", "with", "at", "for"];

export const opensMidway = ([first]: readonly Term[]): boolean =>
  /^(and|what about|how about|same .+)$/.test(first?.text ?? "");

/** It opens with "and" or "what about", points back with "those", or is nothing but a name or a time. */
export function isFollowUp(terms: readonly Term[]): boolean {
  const words = new Phrase(terms);
  const isBare = words.has(...SETTINGS) && words.only(...LINKS, ...SETTINGS).length === terms.length;
  return opensMidway(terms) || words.has("those") || isBare;
}

/** The whole question that a follow-up stands for. */
export function continued(earlier: readonly Term[], terms: readonly Term[]): readonly Term[] {
  const [before, words] = [new Phrase(earlier), new Phrase(terms)];
  if (words.has("vs") && words.has("those") && !words.has("opponent") && !before.has("opponent"))
    return terms;
  const fresh = terms.filter(({ tag }, at) => tag !== "those" && !(at === 0 && tag === "and"));
  if (words.says("howMany", / of$/) && words.has("those"))
    return [
      ...earlier,
      { tag: "that", value: undefined, text: "of those" },
      ...fresh.filter(({ tag }) => tag !== "howMany" && tag !== "did"),
    ];

  const replaced = PARTS.filter(
    (tags) => words.has(...tags) || (tags.includes("dates") && words.has("career")),
  );
  if (words.has("howMany", "howOften", "what", "who", "when", "where", "how", "list", "did"))
    return [
      ...fresh,
      ...before.only(...SETTINGS, "window").filter(({ tag }) => !replaced.flat().includes(tag)),
    ];

  const inPlace = earlier.flatMap((one) => {
    const tags = replaced.find((part) => part.includes(one.tag));
    return !tags ? one : one === before.only(...tags)[0] ? words.only(...tags) : [];
  });
  return [...inPlace, ...fresh.filter((one) => !inPlace.includes(one) && !LINKS.includes(one.tag))];
}
