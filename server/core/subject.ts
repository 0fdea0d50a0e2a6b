import type { Job } from "./jobs";
import type { Route } from "./route";
import type { Services } from "./services";

/** Does whatever is due by today. It runs often and on any instance, so it must be safe to run twice. */
export type DueWork = (services: Services) => Promise<void>;

/** What one subject adds to the server. */
export interface Subject {
  routes: Route[];
  jobs?: Job<never>[];
  dueWork?: DueWork[];
}
