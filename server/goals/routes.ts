import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { goalEndpoints as endpoints } from "@/shared/goals";
import { applyArchive, applyEdit, applyEntry, applyRestore } from "@/shared/goals/transitions";
import { changeGoal, createGoal, deleteGoal } from "./change-goals";
import { listEntries, loadGoalDetail, loadGoals } from "./load-goals";
import { markLinkedGoalsReached, snapshotLinkedGoals } from "./track-linked-goals";

export const goals: Subject = {
  routes: [
    route(endpoints.list, (call) => loadGoals(call, call.user.id)),
    route(endpoints.create, (call) => createGoal(call, call.user.id, call.body)),
    route(endpoints.get, (call) => loadGoalDetail(call, call.user.id, call.params.id)),
    route(endpoints.update, (call) =>
      changeGoal(call, call.user.id, call.params.id, (state) => applyEdit(state, call.body)),
    ),
    route(endpoints.archive, (call) => changeGoal(call, call.user.id, call.params.id, applyArchive)),
    route(endpoints.restore, (call) => changeGoal(call, call.user.id, call.params.id, applyRestore)),
    route(endpoints.delete, (call) => deleteGoal(call, call.user.id, call.params.id)),
    route(endpoints.addEntry, (call) =>
      changeGoal(call, call.user.id, call.params.id, (state) => applyEntry(state, call.body)),
    ),
    route(endpoints.listEntries, (call) =>
      listEntries(call, call.user.id, call.params.id, call.query.cursor),
    ),
  ],
  dueWork: [snapshotLinkedGoals, markLinkedGoalsReached],
};
