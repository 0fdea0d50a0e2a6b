import { Logger } from "graphile-worker";

/** The library's own lines quote payloads, so we log its events ourselves. */
export const silentJobLog = new Logger(() => () => undefined);
