import type { AddressInfo } from "node:net";

import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import fastify from "fastify";

import { Refusal, WIRE_LIMITS } from "@/sync/wire";

import type { Config } from "./config";
import { migrate, openPool } from "./database";
import { refuse } from "./refusals";
import { keyedRoutes } from "./routes";

const REQUEST_TIMEOUT_MS = 60_000;
/** Above any id's length in percent-encoding, so that a long one gets the refusal that names the limit. */
const LONGEST_PARAMETER = 16_384;

/** Migrates and listens. `stop` lets the requests in hand finish, and then closes the database connections. */
export async function startServer(config: Config): Promise<{ port: number; stop: () => Promise<void> }> {
  const pool = openPool(config.DATABASE_URL, config.DATABASE_CONNECTIONS);
  const app = fastify({
    bodyLimit: WIRE_LIMITS.pushBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    routerOptions: { maxParamLength: LONGEST_PARAMETER },
    frameworkErrors: refuse,
  });
  let stopping = false;
  app.addHook("onClose", () => pool.end());
  // A connection that was kept alive after its last reply would hold up the shutdown.
  app.addHook("onSend", async (_request, reply) => void (stopping && reply.header("connection", "close")));
  app.setErrorHandler(refuse);
  app.setNotFoundHandler(() => Promise.reject(new Refusal("not_found")));

  // Any page may call, since a request proves itself with its key and never with a cookie.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "DELETE"], maxAge: 7200 });
  await app.register(rateLimit, { global: false });
  await app.register(keyedRoutes, { pool, config });
  app.get("/health", async () => {
    await pool.query("SELECT 1");
    return { status: "ok" };
  });

  async function stop(): Promise<void> {
    stopping = true;
    await app.close();
  }

  try {
    await migrate(pool);
    await app.listen({ port: config.PORT, host: config.HOST });
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (app.server.address() as AddressInfo).port, stop };
}

/** Why the server didn't start. A refusal on every address of a host has a code but no message. */
export const reasonOf = (error: NodeJS.ErrnoException): string => error.message || String(error.code);
