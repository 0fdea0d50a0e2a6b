import { pipeline } from "node:stream/promises";
import type { RequestHandler, Response } from "express";
import { type Endpoint, type FileContent, TODAY_HEADER } from "@/shared/core/endpoint";
import { languageOf } from "@/shared/core/language";
import { receive } from "@/shared/core/receive";
import { brokenRule, wrongRole } from "@/shared/core/refusal";
import { handleOnce } from "./idempotency";
import { countAttempt, type Limit } from "./rate-limit";
import type { Authenticate, Call, FileStream, Route } from "./route";
import { scopeOf, type Services } from "./services";
import { readUploads } from "./uploads";

const UPLOADS: Limit = { name: "uploads", attempts: 120, minutes: 60 };

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
function refuseUnstorable(value: unknown, path: string[] = []): void {
  if (typeof value === "string" && /\0|\p{Surrogate}/u.test(value)) {
    const wording = {
      cs: "Text obsahuje nepovolený znak.",
      en: "The text holds a character that is not allowed.",
    };
    throw brokenRule("invalid_input", wording, path.slice(1).join("."));
  }
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) {
    refuseUnstorable(key, path);
    refuseUnstorable(inner, [...path, key]);
  }
}

async function sendResult(endpoint: Endpoint, response: Response, result: unknown): Promise<void> {
  if (!endpoint.output) return void response.status(204).end();
  if (endpoint.output !== "file") return void response.status(endpoint.creates ? 201 : 200).json(result);
  const file = result as FileContent | FileStream;
  response.attachment(file.name).type(file.mediaType);
  if ("bytes" in file) return void response.send(file.bytes);
  await pipeline(file.chunks, response).catch((error: NodeJS.ErrnoException) => {
    // A download that the client aborts is not a server error.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}

/** Adapts `route` to Express: authentication, input validation, the transaction and the response. */
export function serveRoute(services: Services, authenticate: Authenticate, route: Route): RequestHandler {
  const { endpoint } = route;
  return async (request, response) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
    const user = endpoint.access === "public" ? undefined : await authenticate(token);
    if (endpoint.access === "adviser" && user?.role !== "adviser") throw wrongRole();

    if (endpoint.files && user) await countAttempt(services, UPLOADS, user.id);
    const files = endpoint.files ? await readUploads(endpoint.files, request, response) : [];
    const input = receive(endpoint, request);
    refuseUnstorable(input);

    const language = languageOf(request.headers["accept-language"]);
    const ip = user ? "" : (request.ip ?? "");
    const call = { user, language, files, ip, ...scopeOf(services), ...input } as Call<Endpoint>;
    const key = endpoint.creates && user && request.get("idempotency-key");
    const runHandler = (scoped: Call<Endpoint>): unknown =>
      key ? handleOnce(route, scoped, key) : route.handle(scoped);
    const result = await (route.transaction || key
      ? services.database.runTransaction(async (db) => runHandler({ ...call, db }))
      : runHandler(call));

    response.setHeader(TODAY_HEADER, call.today).setHeader("cache-control", "no-store");
    await sendResult(endpoint, response, result);
  };
}
