import { createProxyMiddleware, type RequestHandler } from "http-proxy-middleware";

/** Serves the web app from Expo's dev server, so that it shares the API's origin as it does in production. */
export function expoProxy(target: string): RequestHandler {
  return createProxyMiddleware({ target, ws: true });
}
