export type Span = { start: number; end: number };

/** A run of letters, a run of digits, a line break or one other character. */
export type Token = Span & {
  kind: "word" | "digits" | "mark";
  /** In lower case, without accents or apostrophes. Every dash is "-" and every line break "\n". */
  text: string;
  /** No space lies between it and the token before. */
  glued: boolean;
};

export type Tokens = readonly Token[];

/** What a reader found, and the index of the first token after it. */
export type Read<Value> = { value: Value; next: number };

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}[\p{L}\p{M}]*)*/uy;
const MARKS: Record<string, string> = {
  "–": "-",
  "—": "-",
  "−": "-",
  "‐": "-",
  "‑": "-",
  "’": "'",
  "‘": "'",
};

const isDigit = (code: number): boolean => code >= 48 && code <= 57;
const isPlainLetter = (code: number): boolean => (code | 32) >= 97 && (code | 32) <= 122;
const isSpace = (code: number): boolean =>
  code < 128 ? code <= 32 && code !== 10 : /[\s\u200b-\u200f]/.test(String.fromCharCode(code));

function tokenAt(source: string, start: number, glued: boolean): Token {
  let end = start;
  while (isDigit(source.charCodeAt(end))) end++;
  if (end > start) return { kind: "digits", text: source.slice(start, end), start, end, glued };

  while (isPlainLetter(source.charCodeAt(end))) end++;
  const stop = source.charCodeAt(end);
  if (stop > 127 || stop === 39) {
    WORD.lastIndex = start;
    const word = WORD.exec(source)?.[0];
    if (word) {
      const text = word
        .normalize("NFKD")
        .replace(/[\p{M}'’]/gu, "")
        .toLowerCase();
      return { kind: "word", text, start, end: start + word.length, glued };
    }
  }
  if (end > start) return { kind: "word", text: source.slice(start, end).toLowerCase(), start, end, glued };

  const mark = String.fromCodePoint(source.codePointAt(start) ?? 0);
  return { kind: "mark", text: MARKS[mark] ?? mark, start, end: start + mark.length, glued };
}

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  for (let at = 0, lastEnd = -1; at < source.length;) {
    if (isSpace(source.charCodeAt(at))) at++;
    else {
      const token = tokenAt(source, at, at === lastEnd);
      tokens.push(token);
      at = lastEnd = token.end;
    }
  }
  return tokens;
}

/** A token's text, or "" past either end. */
export const textAt = (tokens: Tokens, at: number): string =>
  at >= 0 && at < tokens.length ? (tokens[at] as Token).text : "";

/** A token's text if it touches the token before it, or else "". */
export const gluedAt = (tokens: Tokens, at: number): string => (tokens[at]?.glued ? textAt(tokens, at) : "");

export const spanOf = (tokens: Tokens, at: number, next: number): Span => ({
  start: (tokens[at] as Token).start,
  end: (tokens[next - 1] as Token).end,
});

/** The words of a space-separated list. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));
