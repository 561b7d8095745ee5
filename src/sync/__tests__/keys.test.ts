import { DAY } from "@/lib/time";

import { noConnection } from "../../../dev/standIns/sync/transport";
import { enterCodeOf, launchSync, syncingApp } from "../../../test/fakes/sync";
import { addTeam } from "../../../test/support/records";
import { linkOf, readKey } from "../keys";
import { addPhoto, editGame, linkedPair, syncEach, testNetwork } from "./support";

const teamIds = ({ tables }) => [...tables().team.keys()].sort();

/** A device that has been syncing by itself since `days` from now. */
async function loneDevice(network, teamId: string, days = 0) {
  const app = await syncingApp(network.address);
  app.device.clock.advance(days * DAY);
  await addTeam(app.core, { id: teamId });
  await syncEach(app);
  return app;
}

function carryKeysThroughICloud(...apps) {
  const all = apps.flatMap(({ device }) => [...device.secrets]);
  for (const { device } of apps) for (const [name, secret] of all) device.secrets.set(name, secret);
}

test("a code is read however it was wrapped, and refused when cut short or mistyped", async () => {
  const code = await (await syncingApp(testNetwork().address)).sync.linkCode();
  const key = readKey(code);
  expect(Buffer.from(key.token, "base64url")).toHaveLength(32);
  for (const text of [
    linkOf(code),
    code.toUpperCase(),
    code.replace(/.{6}/g, "$& \n"),
    `My code: "${code}" ok`,
  ]) {
    expect(readKey(text)).toEqual(key);
  }
  const typo = code.slice(0, 50) + (code[50] === "q" ? "p" : "q") + code.slice(51);
  for (const text of ["", "hello", code.slice(0, -1), typo]) expect(readKey(text)).toBeNull();
});

test("two devices that each made a key before iCloud carried them end up with the older one and all the data", async () => {
  const network = testNetwork();
  const [phone, tablet] = [await loneDevice(network, "a"), await loneDevice(network, "b", 1)];
  const { photoId } = await addPhoto(tablet, "some game");
  await syncEach(tablet);
  const older = await phone.sync.linkCode();
  carryKeysThroughICloud(phone, tablet);
  await syncEach(tablet, phone);
  expect([await phone.sync.linkCode(), await tablet.sync.linkCode()]).toEqual([older, older]);
  expect(teamIds(phone)).toEqual(["a", "b"]);
  expect(tablet.tables()).toEqual(phone.tables());
  expect(await phone.core.photoStore.list()).toEqual([photoId]);
});

test.each([
  ["newer", 1],
  ["older", -1],
])(
  "linking to a device whose key is %s merges the data and brings linked devices along",
  async (_age, days) => {
    const { network, phone, tablet } = await linkedPair();
    const third = await loneDevice(network, "dinkers", days);
    expect(await enterCodeOf(third, phone)).toBe(true);
    await syncEach(phone);
    expect(teamIds(phone)).toEqual(["dinkers", "owls"]);

    await addTeam(tablet.core, { id: "late" });
    await syncEach(tablet, third, phone);
    for (const app of [phone, tablet, third]) expect(teamIds(app)).toEqual(["dinkers", "late", "owls"]);
    expect(await enterCodeOf(third, tablet)).toBe(false);
    const stored = await tablet.device.database.getAllAsync("SELECT * FROM records", []);
    expect(JSON.stringify(stored)).not.toContain("laceup1");
  },
);

test("two devices that enter a new one's code at the same moment find each other", async () => {
  const network = testNetwork();
  const [phone, tablet] = [await loneDevice(network, "a"), await loneDevice(network, "b", 1)];
  const newest = await loneDevice(network, "c", 2);
  await Promise.all([phone, tablet].map((app) => enterCodeOf(newest, app).then(app.sync.reconcile)));
  await syncEach(phone, tablet, phone);
  for (const app of [phone, tablet]) expect(teamIds(app)).toEqual(["a", "b", "c"]);
});

test("a keychain that can't be read is not taken for an empty one", async () => {
  const { network, phone } = await linkedPair();
  jest.spyOn(phone.device.keychain, "readAll").mockRejectedValueOnce(new Error("locked"));
  await syncEach(phone);
  expect(phone.status().failure).toBe("device");
  expect([phone.device.secrets.size, network.calls]).toEqual([1, []]);
  await syncEach(phone);
  expect(phone.status().failure).toBeNull();
});

describe("erasing the cloud copy", () => {
  test("empties it under every key and turns sync off everywhere, while the devices keep their data", async () => {
    const { network, phone, tablet, game } = await linkedPair();
    const third = await loneDevice(network, "dinkers", 1);
    await enterCodeOf(tablet, third);
    await syncEach(third, phone);
    await editGame(tablet, game.id, { notes: "Not to be uploaded" });
    const before = tablet.tables();

    await phone.sync.eraseCloudCopy();
    await syncEach(phone, tablet, third);
    const relaunched = await launchSync(tablet.device);
    await syncEach(relaunched);
    expect([phone, relaunched, third].map(({ status }) => status().mode)).toEqual([
      "erased",
      "erased",
      "erased",
    ]);
    expect(relaunched.tables()).toEqual(before);
    expect([...network.server.copies.values()]).toEqual(["erased", "erased"]);
  });

  test("is followed by a new copy only from the devices on which sync is turned on again", async () => {
    const { phone, tablet, game } = await linkedPair();
    await phone.sync.eraseCloudCopy();
    await syncEach(tablet);
    await editGame(tablet, game.id, { notes: "While it was off" });
    await tablet.core.settings.change({ syncEnabled: true });
    await syncEach(tablet, phone);
    expect([tablet.status().mode, phone.status().mode]).toEqual(["on", "erased"]);
    await phone.core.settings.change({ syncEnabled: true });
    await syncEach(phone);
    expect(phone.tables()).toEqual(tablet.tables());
  });

  test("fails without a connection, and leaves sync on", async () => {
    const { network, phone } = await linkedPair();
    network.intercept = noConnection;
    await expect(phone.sync.eraseCloudCopy()).rejects.toThrow();
    expect(phone.status().mode).toBe("on");
  });
});
