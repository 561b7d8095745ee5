const ADDRESS =
  /^(?:(https?|webcals?):\/\/)?((?:[\p{L}\p{N}-]+\.)+\p{L}{2,}|localhost|127\.0\.0\.1)((?::\d{1,5})?(?:[/?#]\S*)?)$/iu;
const LONGEST = 4000;

export const NOT_AN_ADDRESS = "Enter a web or calendar address, such as myleague.com/schedule.";

/**
 * The address that a player pasted, ready to fetch, or null if it isn't one. Phones refuse plain http to any
 * other machine, so those addresses are asked for over https.
 */
export function readAddress(pasted: string): { url: string; host: string } | null {
  const [, scheme, name, rest = ""] = (pasted.length <= LONGEST && ADDRESS.exec(pasted.trim())) || [];
  if (!name) return null;
  const host = name.toLowerCase();
  const plain = scheme?.toLowerCase() !== "https" && (host === "localhost" || host === "127.0.0.1");
  return { url: `${plain ? "http" : "https"}://${host}${rest}`, host };
}
