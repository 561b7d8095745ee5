import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { Refusal } from "@/sync/wire";

import { tooLarge } from "./requests";

function refusalFor(error: FastifyError, { method, routeOptions }: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return tooLarge();
  if (statusCode === 415) return new Refusal("unsupported_type");
  if (statusCode < 500) return new Refusal("bad_request", error.message);
  // An error's own message can quote a value or an address, so only its code is logged.
  console.error(`${method} ${routeOptions.url} failed: ${error.code ?? error.name}`);
  return new Refusal("unavailable", "The server can't use its database just now. Try again later.");
}

export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = refusalFor(error, request);
  if (status === 401) reply.header("www-authenticate", "Bearer");
  // Closing on a client that is still sending would reset the connection before it had read why.
  reply.removeHeader("connection");
  void reply.code(status).send(body);
}
