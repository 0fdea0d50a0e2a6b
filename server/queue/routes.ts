import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { queueEndpoints as endpoints } from "@/shared/queue";
import { claimItem, openItem, parkItem, releaseItem, resumeItem } from "./desk";
import { countItems, listItems } from "./find-items";
import { addNote } from "./notes";
import { finishItem, runItemAction, type WorkActions } from "./work-actions";

export function createQueueSubject(actions: WorkActions): Subject {
  return {
    routes: [
      route(endpoints.list, listItems),
      route(endpoints.count, countItems),
      route(endpoints.open, (call) => openItem(call, actions)),
      route(endpoints.claim, claimItem),
      route(endpoints.release, releaseItem),
      route(endpoints.park, parkItem),
      route(endpoints.resume, resumeItem),
      route(endpoints.addNote, (call) => addNote(call, call.body.text)),
      route(endpoints.answer, (call) => runItemAction(call, actions, "answer", call.body.text)),
      route(endpoints.publish, (call) => runItemAction(call, actions, "publish")),
      route(endpoints.finish, (call) => finishItem(call, actions)),
    ],
  };
}
