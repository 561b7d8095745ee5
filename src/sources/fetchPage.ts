import { PlayerError } from "@/lib/errors";
import { LIMITS } from "@/readers";

const TIMEOUT_MS = 30_000;
const TOO_LARGE = `That page is over the limit of ${LIMITS.fileBytes / 2 ** 20} MB.`;

function causeOf(status: number | undefined, host: string): string {
  if (status === undefined) return `Couldn't reach ${host}. Check the address and your connection.`;
  if (status === 401 || status === 403)
    return `${host} only shows that page in a browser. Screenshots of it will work.`;
  if (status === 404 || status === 410) return `${host} has no page at that address.`;
  return `${host} isn't working right now. Try again later.`;
}

/** Downloads one address, with no cookies. Nothing that the page refers to is fetched, and none of it is run. */
export async function fetchPage(
  { url, host }: { url: string; host: string },
  signal: AbortSignal,
): Promise<{ content: Uint8Array; charset?: string }> {
  const { default: axios } = await import("axios");
  const download = new AbortController();
  signal.addEventListener("abort", () => download.abort());
  let tooLarge = false;
  try {
    const response = await axios.get<ArrayBuffer>(url, {
      responseType: "arraybuffer",
      headers: { Accept: "text/calendar, text/html, */*" },
      withCredentials: false,
      timeout: TIMEOUT_MS,
      signal: download.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        tooLarge = Math.max(loaded, total) > LIMITS.fileBytes;
        if (tooLarge) download.abort();
      },
    });
    const charset = /charset="?([\w-]+)/i.exec(String(response.headers["content-type"]))?.[1];
    return { content: new Uint8Array(response.data), charset };
  } catch (cause) {
    const status = axios.isAxiosError(cause) ? cause.response?.status : undefined;
    throw new PlayerError(tooLarge ? TOO_LARGE : causeOf(status, host), { cause });
  }
}
