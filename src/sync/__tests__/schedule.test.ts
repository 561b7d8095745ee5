import { momentOf } from "@/lib/time";

import { noConnection } from "../../../dev/standIns/sync/transport";
import { syncingApp } from "../../../test/fakes/sync";
import { addTeam } from "../../../test/support/records";
import { summaryOf } from "../wording";
import { editGame, linkedPair, syncEach } from "./support";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

async function pass(milliseconds: number) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await new Promise(setImmediate);
}

const brief = ({ status, core }) => summaryOf(status(), momentOf(core.clock)).brief;

async function watchingPair() {
  const pair = await linkedPair();
  pair.phone.sync.watch();
  return pair;
}

test("changes go together shortly after they are made", async () => {
  const { network, phone, tablet, game } = await watchingPair();
  await editGame(phone, game.id, { notes: "One" });
  await phone.core.settings.change({ logNudgeMin: 10 });
  await pass(500);
  expect(network.calls).toEqual([]);
  await pass(5000);
  expect(network.calls).toEqual(["GET /sync/pull", "POST /sync/push"]);
  await syncEach(tablet);
  expect(tablet.tables()).toEqual(phone.tables());
  expect(tablet.core.settings.store.getState().logNudgeMin).toBe(10);
});

test("an app that is left open hears of the other device's changes", async () => {
  const { phone, tablet, game } = await watchingPair();
  await editGame(tablet, game.id, { notes: "From the sofa" });
  await syncEach(phone, tablet);
  await pass(60_000);
  expect(phone.tables()).toEqual(tablet.tables());
});

test.each(["unavailable", "unauthorized"])(
  "while the server is %s, changes wait and retries back off",
  async (refusal) => {
    const { network, phone, game } = await watchingPair();
    const times = [];
    network.intercept = () => !times.push(Date.now());
    network.server.trouble.refusal = refusal;
    await editGame(phone, game.id, { notes: "Waiting" });
    await pass(1_111_000);
    const gaps = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(gaps).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect([brief(phone), phone.status().failure]).toEqual(["Sync pending · 1 change", "server"]);

    network.server.trouble.refusal = null;
    await pass(300_000);
    expect(brief(phone)).toBe("Synced just now");
    phone.device.clock.set("2027-01-09T08:00");
    expect(brief(phone)).toBe("Synced yesterday at 10:00 am");
  },
);

test("a call is given up after 15 seconds", async () => {
  const { network, phone } = await watchingPair();
  network.server.trouble.delayMs = 20_000;
  void phone.sync.reconcile();
  await pass(0);
  await pass(14_999);
  expect(phone.status()).toMatchObject({ syncing: true, failure: null });
  await pass(1);
  expect(phone.status()).toMatchObject({ syncing: false, failure: "unreachable" });
});

test("a connection that returns is used at once", async () => {
  const { network, phone, game } = await watchingPair();
  network.intercept = noConnection;
  await editGame(phone, game.id, { notes: "On the plane" });
  await pass(100_000);
  expect(phone.status().pending).toBe(1);
  network.intercept = null;
  phone.device.reconnect();
  await pass(0);
  expect(phone.status().pending).toBe(0);
});

test("a Wi-Fi sign-in page is not taken for the server's acknowledgement", async () => {
  const { network, phone, game } = await linkedPair();
  network.intercept = async ({ method }) =>
    method === "POST" ? new Response("<h1>Sign in</h1>") : undefined;
  await editGame(phone, game.id, { notes: "At the rink" });
  await syncEach(phone);
  expect(phone.status()).toMatchObject({ pending: 1, failure: "unreachable" });
});

test("nothing is sent while sync is off, and turning it on catches up", async () => {
  const { network, phone, tablet, game } = await watchingPair();
  await phone.core.settings.change({ syncEnabled: false });
  await editGame(phone, game.id, { notes: "Private for now" });
  await syncEach(phone);
  await pass(600_000);
  expect([brief(phone), network.calls]).toEqual(["Off", []]);
  await phone.core.settings.change({ syncEnabled: true });
  await pass(0);
  await syncEach(tablet);
  expect(tablet.tables()).toEqual(phone.tables());
});

test("turning sync off stops a pass that is under way", async () => {
  const { network, phone, game } = await linkedPair();
  await editGame(phone, game.id, { notes: "Second thoughts" });
  network.intercept = () => phone.core.settings.change({ syncEnabled: false });
  await syncEach(phone);
  expect(network.calls).toEqual(["GET /sync/pull"]);
  expect(phone.status()).toMatchObject({ mode: "off", failure: null });
});

test("a build with no server says so, and makes no key", async () => {
  const app = await syncingApp(null);
  app.sync.watch();
  await addTeam(app.core);
  await syncEach(app);
  expect([brief(app), app.device.secrets.size, jest.getTimerCount()]).toEqual([
    "No sync server in this build",
    0,
    0,
  ]);
});
