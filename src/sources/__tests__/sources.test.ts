import { once } from "node:events";
import { createServer } from "node:http";

import { readAddress } from "../address";
import { fetchPage } from "../fetchPage";
import { handoverOfText } from "../handover";

it.each([
  [" League.example/Schedule?team=4 ", "https://league.example/Schedule?team=4"],
  ["webcal://cal.league.example/owls.ics", "https://cal.league.example/owls.ics"],
  ["HTTP://league.example", "https://league.example"],
  ["file:///notes.txt", undefined],
  ["javascript:alert(1)", undefined],
  ["https://league.example@other.example/", undefined],
  ["Wednesdays at 9", undefined],
])("reads the address %j as %j", (pasted, url) => {
  expect(readAddress(pasted)?.url).toBe(url);
});

it("tells a shared link from a shared schedule", () => {
  expect(handoverOfText("Winter schedule\nhttps://league.example/s")).toEqual({
    kind: "address",
    address: "https://league.example/s",
  });
  expect(handoverOfText("Jan 13 9pm Otters\nJan 20 8pm Hawks\nhttps://league.example").kind).toBe("text");
});

describe("fetching a page", () => {
  const site = createServer(({ url }, response) => {
    if (url === "/huge")
      return void response.writeHead(200, { "content-length": 30 * 2 ** 20 }).write("x".repeat(100_000));
    return void response
      .writeHead(Number(url.slice(1)), { "content-type": "text/html; charset=utf-8" })
      .end("<table>");
  });
  const get = (path) =>
    fetchPage(readAddress(`http://127.0.0.1:${site.address().port}${path}`), new AbortController().signal);
  beforeAll(() => once(site.listen(0, "127.0.0.1"), "listening"));
  afterAll(() => site.close().closeAllConnections());

  it("gives its bytes and charset", async () => {
    const { content, charset } = await get("/200");
    expect([Buffer.from(content).toString(), charset]).toEqual(["<table>", "utf-8"]);
  });

  it.each([
    ["/403", "only shows that page in a browser"],
    ["/404", "no page at that address"],
    ["/503", "isn't working right now"],
    ["/huge", "over the limit of 25 MB"],
  ])("names the cause for %s", async (path, cause) => {
    await expect(get(path)).rejects.toThrow(cause);
  });
});
