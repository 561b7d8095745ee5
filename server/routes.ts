import { createHash } from "node:crypto";

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Pool } from "pg";

import { MIB, Refusal, WIRE_LIMITS } from "@/sync/wire";

import type { Config } from "./config";
import { type Access, eraseCopy, resumeCopy } from "./copies";
import { deleteMedia, getMedia, putMedia } from "./media";
import { pullRecords, pushRecords } from "./records";
import { readDeviceKey, readMediaId, readPosition, readPush } from "./requests";

type Route = { Querystring: Record<string, unknown>; Params: { id?: string } };
type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const OCTET_STREAM = "application/octet-stream";

const keyHashOf = ({ headers }: FastifyRequest): Buffer =>
  createHash("sha256").update(readDeviceKey(headers.authorization)).digest();

/** Counts by the caller's address unless `keyGenerator` names the caller in another way. */
function limitRate(
  app: FastifyInstance,
  options: { max: number; keyGenerator?: (request: FastifyRequest) => string },
): Hook {
  const count = app.createRateLimit({ ...options, timeWindow: 60_000 });
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header("retry-after", limit.ttlInSeconds);
    throw new Refusal(
      "rate_limited",
      `At most ${options.max} requests a minute. Try again in ${limit.ttlInSeconds} s.`,
    );
  };
}

/** The routes that need a device key. It is checked before any body is read. */
export async function keyedRoutes(
  app: FastifyInstance,
  { pool, config }: { pool: Pool; config: Config },
): Promise<void> {
  const quota = { recordBytes: config.RECORDS_MIB_PER_KEY * MIB, mediaBytes: config.MEDIA_MIB_PER_KEY * MIB };
  const accessOf = (request: FastifyRequest<Route>): Access => ({
    pool,
    quota,
    keyHash: keyHashOf(request),
    seen: readPosition("seen", request.query),
  });

  app.addHook("onRequest", limitRate(app, { max: config.REQUESTS_A_MINUTE_PER_ADDRESS }));
  app.addHook(
    "onRequest",
    limitRate(app, {
      max: config.REQUESTS_A_MINUTE_PER_KEY,
      keyGenerator: (request) => keyHashOf(request).toString("base64"),
    }),
  );
  app.addHook("onRequest", async (_request, reply) => void reply.header("cache-control", "no-store"));

  app.removeContentTypeParser("text/plain");
  app.post<Route>("/sync/push", async (request) => pushRecords(accessOf(request), readPush(request.body)));
  app.get<Route>("/sync/pull", async (request) =>
    pullRecords(accessOf(request), readPosition("since", request.query)),
  );

  await app.register(async (media) => {
    media.addContentTypeParser(OCTET_STREAM, { parseAs: "buffer" }, (_request, body, done) =>
      done(null, body),
    );
    media.put<Route>("/media/:id", { bodyLimit: WIRE_LIMITS.mediaBytes }, async (request) => {
      if (!Buffer.isBuffer(request.body)) throw new Refusal("unsupported_type");
      return putMedia(accessOf(request), readMediaId(request.params.id), request.body);
    });
    media.get<Route>("/media/:id", async (request, reply) => {
      const bytes = await getMedia(accessOf(request), readMediaId(request.params.id));
      return reply.type(OCTET_STREAM).send(bytes);
    });
  });

  // Clients send these with whatever content type they use elsewhere.
  await app.register(async (bodiless) => {
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser("*", (_request, _body, done) => done(null));
    bodiless.delete<Route>("/media/:id", async (request) =>
      deleteMedia(accessOf(request), readMediaId(request.params.id)),
    );
    bodiless.delete<Route>("/sync", async (request, reply) => {
      await eraseCopy(accessOf(request));
      return reply.code(204).send();
    });
    bodiless.post<Route>("/sync/resume", async (request, reply) => {
      await resumeCopy(accessOf(request));
      return reply.code(204).send();
    });
  });
}
