import { loadSample } from "../../../dev/sample";
import { webCipher } from "../../../dev/standIns/sync/cipher";
import { at, startTestServer, type TestServer } from "../../../server/__tests__/support";
import { enterCodeOf, syncingApp } from "../../../test/fakes/sync";
import { readKey } from "../keys";
import { addPhoto, editGame, syncEach } from "./support";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server?.close());

test("a whole history crosses the real server, whose database holds none of it in the clear", async () => {
  const phone = await syncingApp(at(server.url));
  const tablet = await syncingApp(at(server.url), webCipher);
  await loadSample(phone.core, 1200);
  const [game] = phone.tables().game.values();
  await editGame(phone, game.id, { notes: "Door code is under the mat" });
  const { photoId, jpeg } = await addPhoto(phone, game.id, Buffer.from("JFIF picture of the winning goal"));
  await syncEach(phone);
  await enterCodeOf(phone, tablet);
  await syncEach(tablet, phone, tablet);
  expect(tablet.tables()).toEqual(phone.tables());
  expect(jpeg.equals(await tablet.core.photoStore.read(photoId))).toBe(true);

  const { team, venue } = phone.tables();
  const { token, secret } = readKey(await phone.sync.linkCode());
  const secrets = [
    ...[...team.values(), ...venue.values()].flatMap(({ id, name }) => [id, name]),
    ...[game.id, game.opponent, "under the mat", "Top corner", "winning goal", photoId, token, secret],
  ];
  const dump = await server.database.dump();
  expect(dump.match(/^game$/gm).length).toBeGreaterThanOrEqual(1200);
  expect(secrets.filter((words) => dump.includes(words))).toEqual([]);
});
