export type Span = { start: number; end: number };

/** What all tokens that are written alike share. */
export type Word = {
  /** In lower case, without accents or apostrophes. Every dash is "-" and every line break "\n". */
  text: string;
  /** What each `perWord` has worked out about it. */
  facts: unknown[];
};

/** A run of letters, a run of digits, a line break or one other character. */
export type Token = Span &
  Word & {
    kind: "word" | "digits" | "mark";
    /** No space lies between it and the token before. */
    glued: boolean;
  };

export type Tokens = readonly Token[];

/** What a reader found, and the index of the first token after it. */
export type Read<Value> = { value: Value; next: number };

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*/uy;
const MOST_REMEMBERED = 4000;

const isDigit = (code: number): boolean => code >= 48 && code <= 57;
const isPlainLetter = (code: number): boolean => (code | 32) >= 97 && (code | 32) <= 122;
const isSpace = (code: number): boolean =>
  code < 128 ? code <= 32 && code !== 10 : /[\s\u200b-\u200f]/.test(String.fromCharCode(code));

function plainText(written: string, kind: Token["kind"]): string {
  if (kind === "mark") return written.replace(/[–—−‐‑]/, "-").replace(/[’‘]/, "'");
  return written
    .normalize("NFKD")
    .replace(/[\p{M}'’]/gu, "")
    .toLowerCase();
}

const NO_WORD: Token = { kind: "mark", text: "", facts: [], start: 0, end: 0, glued: false };
const remembered = new Map<string, Word>();

export function wordOf(written: string, kind: Token["kind"] = "word"): Word {
  let word = remembered.get(written);
  if (!word) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(
      written,
      (word = { text: plainText(written, kind), facts: NO_WORD.facts.map(() => undefined) }),
    );
  }
  return word;
}

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  const { length } = source;
  for (let start = 0, lastEnd = -1; start < length;) {
    const code = source.charCodeAt(start);
    if (isSpace(code)) {
      start++;
      continue;
    }
    let kind: Token["kind"] = "word";
    let end = start;
    if (isDigit(code)) {
      kind = "digits";
      while (end < length && isDigit(source.charCodeAt(end))) end++;
    } else {
      let stop = code;
      while (isPlainLetter(stop)) stop = ++end < length ? source.charCodeAt(end) : 0;
      if (stop > 127 || stop === 39) {
        WORD.lastIndex = start;
        if (WORD.test(source)) end = WORD.lastIndex;
      }
      if (end === start) {
        kind = "mark";
        end += code > 127 && (source.codePointAt(start) ?? 0) > 0xffff ? 2 : 1;
      }
    }
    const { text, facts } = wordOf(source.slice(start, end), kind);
    tokens.push({ kind, text, facts, start, end, glued: start === lastEnd });
    start = lastEnd = end;
  }
  return tokens;
}

const tokenAt = (tokens: Tokens, at: number): Token =>
  at >= 0 && at < tokens.length ? (tokens[at] as Token) : NO_WORD;

/** Something that follows from a token's text alone. It is worked out once for each word, and then costs no lookup. */
export function perWord<Fact extends NonNullable<unknown> | null>(
  workOut: (text: string) => Fact,
): (tokens: Tokens, at: number) => Fact {
  const place = NO_WORD.facts.push(undefined) - 1;
  return (tokens, at) => {
    const { text, facts } = tokenAt(tokens, at);
    const fact = facts[place];
    return fact === undefined ? (facts[place] = workOut(text)) : (fact as Fact);
  };
}

/** A token's text, or "" past either end. */
export const textAt = (tokens: Tokens, at: number): string => tokenAt(tokens, at).text;

/** A token's text if it touches the token before it, or else "". */
export function gluedAt(tokens: Tokens, at: number): string {
  const { glued, text } = tokenAt(tokens, at);
  return glued ? text : "";
}

export const spanOf = (tokens: Tokens, at: number, next: number): Span => ({
  start: (tokens[at] as Token).start,
  end: (tokens[next - 1] as Token).end,
});

/** The words of a space-separated list. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));
