import { LISTS, PAGES } from "./listSamples";
import { GAMES, gamesIn } from "./support";
import { TABLES } from "./tableSamples";

describe.each([
  ["table", TABLES],
  ["list", LISTS],
  ["page", PAGES],
])("a %s", (_, samples) => {
  test.each(Object.entries(samples))("%s", async (_name, sample) => {
    expect((await gamesIn(sample)).sort()).toEqual(GAMES);
  });
});
