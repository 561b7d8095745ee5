import type { Random } from "../../../dev/sample/random";
import { createStandInServer } from "../../../dev/standIns/sync/server";
import { noConnection, through } from "../../../dev/standIns/sync/transport";
import type { Counts } from "../runner";

/** A request on its way to the server, or a reply on its way back. */
type Message = { kind: "requests" | "replies"; deliver: () => unknown; lose: () => void };

/** Lets every device run until it is waiting for the network. */
export const settle = () => new Promise(setImmediate);

/** Holds each message until `carryOne` picks it, so the passes of several devices interleave in every way. */
export function createNetwork(random: Random, activity: Counts) {
  const server = createStandInServer();
  const messages: Message[] = [];

  const send = (request: Request) =>
    new Promise<Response>((resolve) => {
      const lose = () => resolve(Response.error());
      async function deliver() {
        const response = await server.answer(request);
        messages.push({ kind: "replies", deliver: () => resolve(response), lose });
      }
      messages.push({ kind: "requests", deliver, lose });
    }).then((response) => (response.type === "error" ? noConnection() : response));

  async function carryOne(lossRate: number) {
    const [message] = messages.splice(random.int(0, messages.length - 1), 1);
    if (!message) return;
    if (random.chance(lossRate)) {
      message.lose();
      // A request that the device has given up on can still reach the server, after its retry has.
      const late = message.kind === "requests" && random.chance(0.3);
      if (late) messages.push(message);
      activity[late ? "late requests" : `lost ${message.kind}`]++;
    } else await message.deliver();
    await settle();
  }

  return {
    server,
    carryOne,
    addressFor: (isOffline: () => boolean) => ({
      ...through((request) => (isOffline() ? noConnection() : send(request))),
      timeout: 0,
    }),
    async carryAll() {
      await settle();
      while (messages.length > 0) await carryOne(0);
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
