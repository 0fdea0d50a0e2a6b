import { ExpoRoot } from "expo-router";
import { type ReactNode, useState } from "react";

const routes = require.context("../app");

export function RouterRoot(): ReactNode {
  // The default `location` is the URL at page load, which Welcome may have changed since.
  const [initialUrl] = useState(() => new URL(location.href));
  return <ExpoRoot context={routes} location={initialUrl} />;
}
