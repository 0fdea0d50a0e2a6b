import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { goalEndpoints as endpoints } from "@/shared/goals";
import { applyArchive, applyEdit, applyEntry, applyRestore } from "@/shared/goals/transitions";
import { changeGoal, createGoal, deleteGoal } from "./change-goals";
import { listEntries, loadGoalDetail, loadGoals } from "./load-goals";
import { markLinkedGoalsReached, snapshotLinkedGoals } from "./track-linked-goals";

export const goals: Subject = {
  routes: [
    defineRoute(endpoints.list, (call) => loadGoals(call, call.user.id)),
    defineRoute(endpoints.create, (call) => createGoal(call, call.user.id, call.body)),
    defineRoute(endpoints.get, (call) => loadGoalDetail(call, call.user.id, call.params.id)),
    defineRoute(endpoints.update, (call) =>
      changeGoal(call, call.user.id, call.params.id, (state) => applyEdit(state, call.body)),
    ),
    defineRoute(endpoints.archive, (call) => changeGoal(call, call.user.id, call.params.id, applyArchive)),
    defineRoute(endpoints.restore, (call) => changeGoal(call, call.user.id, call.params.id, applyRestore)),
    defineRoute(endpoints.delete, (call) => deleteGoal(call, call.user.id, call.params.id)),
    defineRoute(endpoints.addEntry, (call) =>
      changeGoal(call, call.user.id, call.params.id, (state) => applyEntry(state, call.body)),
    ),
    defineRoute(endpoints.listEntries, (call) =>
      listEntries(call, call.user.id, call.params.id, call.query.cursor),
    ),
  ],
  dueWork: [snapshotLinkedGoals, markLinkedGoalsReached],
};
