import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { queueEndpoints as endpoints } from "@/shared/queue";
import { claimItem, openItem, parkItem, releaseItem, resumeItem, takeOverItem } from "./desk";
import { countItems, listItems } from "./find-items";
import { addNote } from "./notes";
import { finishItem, runItemAction, type WorkActions } from "./work-actions";

export function createQueueSubject(actions: WorkActions): Subject {
  return {
    routes: [
      defineRoute(endpoints.list, listItems),
      defineRoute(endpoints.count, countItems),
      defineRoute(endpoints.open, (call) => openItem(call, actions)),
      defineRoute(endpoints.claim, claimItem),
      defineRoute(endpoints.takeOver, takeOverItem),
      defineRoute(endpoints.release, releaseItem),
      defineRoute(endpoints.park, parkItem),
      defineRoute(endpoints.resume, resumeItem),
      defineRoute(endpoints.addNote, (call) => addNote(call, call.body.text)),
      defineRoute(endpoints.answer, (call) => runItemAction(call, actions, "answer", call.body.text)),
      defineRoute(endpoints.publish, (call) => runItemAction(call, actions, "publish")),
      defineRoute(endpoints.finish, (call) => finishItem(call, actions)),
    ],
  };
}
