import { resolve } from "node:path";
import { Router, static as serveStatic } from "express";
import helmet from "helmet";

/** Serves the exported web app. Any address that is not a file opens the app, which routes it. */
export function serveWebBuild(folder: string): Router {
  const root = resolve(folder);
  const directives = {
    "img-src": ["'self'", "data:", "blob:"],
    "font-src": ["'self'"],
    // React Native for Web writes its styles into the page.
    "style-src": ["'self'", "'unsafe-inline'"],
    "upgrade-insecure-requests": null,
  };
  // These files carry their content's hash in their names.
  const forGood = { immutable: true, maxAge: "1y", fallthrough: false };
  return Router()
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use("/_expo", serveStatic(resolve(root, "_expo"), forGood))
    .use("/assets", serveStatic(resolve(root, "assets"), forGood))
    .use(serveStatic(root))
    .get("/{*address}", (_request, response) => response.sendFile("index.html", { root }));
}
