import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { queueEndpoints as endpoints } from "@/shared/queue";
import { claimItem, listWork, openItem, releaseItem } from "./desk";
import { actOnItem, type WorkActions } from "./work-actions";

export function queue(actions: WorkActions): Subject {
  return {
    routes: [
      route(endpoints.list, listWork),
      route(endpoints.open, openItem),
      route(endpoints.claim, claimItem),
      route(endpoints.release, releaseItem),
      route(endpoints.answer, (call) => actOnItem(call, actions, "answer", call.body.text)),
      route(endpoints.publish, (call) => actOnItem(call, actions, "publish")),
    ],
  };
}
