export type FileKind = "pdf" | "picture" | "zip" | "oldWorkbook" | "text";

const SIGNATURES: [FileKind, RegExp][] = [
  ["pdf", /^[\s\xef\xbb\xbf]*%PDF-/],
  ["picture", /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|BM[^]{4}\0{4}|[^]{4}ftyp(hei|hev|mif|avif))/],
  ["zip", /^PK\x03\x04/],
  ["oldWorkbook", /^\xd0\xcf\x11\xe0/],
];

/** Goes by the first bytes, since leagues serve pages named .xls and calendars with no name at all. */
export function kindOf(bytes: Uint8Array): FileKind {
  const start = String.fromCharCode(...bytes.subarray(0, 32));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? "text";
}

export function textKindOf(text: string): "binary" | "calendar" | "xmlWorkbook" | "page" | "plain" {
  const start = text.slice(0, 4096);
  if (start.split("\0").length > 2) return "binary";
  if (/^[ \t]*BEGIN:V(CALENDAR|EVENT)/im.test(start)) return "calendar";
  if (/<(ss:)?Workbook\b|<office:document\b/.test(start)) return "xmlWorkbook";
  const isMarkup = /^\s*<[a-z!?]/i.test(start) || /<(html|body|table|div)[\s>]/i.test(start.slice(0, 200));
  return isMarkup ? "page" : "plain";
}
