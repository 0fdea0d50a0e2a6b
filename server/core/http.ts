import compression from "compression";
import cors from "cors";
import express, { type ErrorRequestHandler, type Express, json, type RequestHandler, Router } from "express";
import helmet from "helmet";
import { type Endpoint, TODAY_HEADER } from "@/shared/core/endpoint";
import { languageOf } from "@/shared/core/language";
import { notFound, Refusal } from "@/shared/core/refusal";
import { createRequestLimiter } from "./rate-limit";
import type { Authenticate, Route } from "./route";
import { serveRoute } from "./serve-route";
import type { Services } from "./services";

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark a request that they cannot read with a status.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status === 413)
    return new Refusal(413, "too_large", {
      cs: "Požadavek je příliš velký.",
      en: "The request is too large.",
    });
  if (status < 500)
    return new Refusal(status, "unreadable", {
      cs: "Požadavek nelze přečíst.",
      en: "We cannot read the request.",
    });
  return new Refusal(500, "server_error", {
    cs: "Něco se pokazilo na naší straně. Zkuste to prosím znovu.",
    en: "Something went wrong on our side. Please try again.",
  });
}

function answerErrors({ log }: Services): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error);
    // The route's pattern, never its address, which can hold a searched name.
    const where = { method: request.method, route: (request.route as { path: string } | undefined)?.path };
    if (refusal.status >= 500) log.error({ error, ...where }, "request failed");
    else log.info({ status: refusal.status, code: refusal.code, ...where }, "request refused");
    if (response.headersSent) return void response.destroy();
    response.status(refusal.status).json(refusal.toBody(languageOf(request.headers["accept-language"])));
  };
}

export function createApiRouter(services: Services, routes: Route[], authenticate: Authenticate): Router {
  const { ALLOWED_ORIGINS, REQUESTS_PER_MINUTE } = services.settings;
  const api = Router();
  api.use(
    helmet.xContentTypeOptions(),
    helmet.strictTransportSecurity(),
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { "default-src": ["'none'"], "frame-ancestors": ["'none'"] },
    }),
  );
  if (ALLOWED_ORIGINS.length > 0)
    api.use(cors({ origin: ALLOWED_ORIGINS, exposedHeaders: [TODAY_HEADER, "content-disposition"] }));
  api.use(createRequestLimiter(REQUESTS_PER_MINUTE));
  const parseJson = json({ limit: "200kb" });
  // Express tries routes in order, and the most frequent requests are reads without path parameters.
  const getRank = ({ endpoint }: Route): number => (endpoint.params ? 2 : endpoint.method === "GET" ? 0 : 1);
  for (const route of routes.toSorted((left, right) => getRank(left) - getRank(right))) {
    const { method, path, body } = route.endpoint;
    const verb = method.toLowerCase() as Lowercase<Endpoint["method"]>;
    api[verb](path, ...(body ? [parseJson] : []), serveRoute(services, authenticate, route));
  }
  return api.use(() => {
    throw notFound();
  });
}

/** Without `handlers` the app serves only the probes. */
export function createApp(services: Services, handlers?: { api: Router; web: RequestHandler }): Express {
  const app = express();
  app.disable("x-powered-by").disable("etag").set("trust proxy", services.settings.TRUSTED_PROXIES);
  app.get("/livez", (_request, response) => void response.sendStatus(200));
  app.get("/readyz", async (_request, response) => {
    const result = await services.database.pool.query("select 1").catch(() => undefined);
    response.sendStatus(result ? 200 : 503);
  });
  if (handlers) {
    app.use(compression({ threshold: "4kb" }));
    app.use("/api", handlers.api);
    app.use(handlers.web);
  }
  return app.use(answerErrors(services));
}
