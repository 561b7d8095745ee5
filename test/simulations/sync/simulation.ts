import { MINUTE } from "@/lib/time";
import { readKey } from "@/sync";

import { seededRandom } from "../../../dev/sample/random";
import type { Simulation } from "../runner";
import { faultsOf, NO_FAULTS } from "./checks";
import { createDevice, type Device } from "./device";
import { createNetwork, settle } from "./network";
import { createPlayer } from "./player";

const STEPS = 250;
const LOSS_RATE = 0.12;
/** Enough for a key, and then a tie, to pass from any device to any other by way of the third. */
const CLEAR_ROUNDS = 4;

/**
 * Three devices with skewed clocks, each starting with a key of its own, change the same few records while
 * messages are lost, apps crash, connections drop and the server is emptied or restored.
 */
export const syncSimulation: Simulation = async (seed) => {
  const random = seededRandom(seed);
  const activity = {
    ...{ edits: 0, deletions: 0, syncs: 0, "lost requests": 0, "lost replies": 0, "late requests": 0 },
    ...{ crashes: 0, "times offline": 0, "server restores": 0 },
  };
  const network = createNetwork(random, activity);
  const player = createPlayer(random, activity);
  const devices: Device[] = [];
  while (devices.length < 3) devices.push(await createDevice(network, random));
  const codes = [];
  for (const { app } of devices) codes.push(await app.sync.linkCode());
  const backups = [structuredClone(network.server.copies)];

  function takeNextDevicesKey(device: Device) {
    const { name, code } = readKey(codes[Math.min(devices.indexOf(device) + 1, 2)]);
    device.secrets.set(name, code);
  }

  function startSync({ app }: Device) {
    activity.syncs++;
    void app.sync.reconcile();
  }

  const events: [weight: number, happen: (device: Device) => unknown][] = [
    [90, () => network.carryOne(LOSS_RATE)],
    [40, player.changeSomething],
    [24, startSync],
    [8, takeNextDevicesKey],
    [8, () => devices.forEach(({ clock }) => clock.advance(MINUTE))],
    [5, ({ app }) => (app.life.writesLeft = random.int(-1, 6))],
    [2, (device) => (activity["times offline"] += Number((device.offline = true)))],
    [6, (device) => (device.offline = false)],
    [2, () => backups.push(structuredClone(network.server.copies))],
    [
      // Only in some runs, because the full sync that follows would mend whatever had gone wrong before it.
      random.int(0, 1),
      () => {
        network.server.copies = structuredClone(random.pick(backups));
        activity["server restores"]++;
      },
    ],
  ];
  const deck = events.flatMap(([weight, happen]) => Array(weight).fill(happen));

  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    if (device.isDead()) {
      activity.crashes++;
      await device.relaunch();
    }
    await random.pick(deck)(device);
    await settle();
  }

  for (const device of devices) {
    if (device.isDead()) await device.relaunch();
    device.app.life.writesLeft = Infinity;
    device.offline = false;
    takeNextDevicesKey(device);
  }
  async function syncInTurn() {
    for (const device of devices) {
      startSync(device);
      await network.carryAll();
    }
    return [...network.server.copies.values()].flatMap((copy) => copy.receipts).length;
  }
  let writes = 0;
  for (let round = 0; round < CLEAR_ROUNDS; round++) writes = await syncInTurn();

  const faults = { ...NO_FAULTS };
  const details = [];
  const note = (kind: string, what: string) => details.push(`${kind}: ${what}`) && faults[kind]++;
  if ((await syncInTurn()) > writes) note("unsettled", "the devices are still writing to the server");
  for await (const fault of faultsOf(devices, player.history)) note(...fault);
  for (const { database } of devices) database.close();
  return { activity, faults, details };
};
