import { randomUUID } from "node:crypto";
import { wholeList } from "@/shared/core/endpoint";
import { goalEndpoints as endpoints } from "@/shared/goals";
import { describeGoalDetail, describeGoals, getGoal } from "@/shared/goals/describe";
import { applyArchive, applyEdit, applyEntry, applyRestore, buildNewGoal } from "@/shared/goals/transitions";
import { leftEachMonth } from "@/shared/health";
import { fakeRoute } from "@/tests/fake-api/fake-api";
import { findAssessment, findInvestmentAccount } from "./invest";

function loadGoals({ api, user, today }) {
  const profile = api.table("profiles").get(user.id);
  const context = {
    monthlySurplusCzk: profile ? leftEachMonth(profile) : null,
    assessment: findAssessment(api, user.id),
    account: findInvestmentAccount(api, user.id),
  };
  return describeGoals(api.rowsOf("goals", user.id), context, today);
}

function getRow(call) {
  return call.api.table("goals").get(getGoal(loadGoals(call), call.params.id).id);
}

function loadGoalDetail(call, row) {
  const list = loadGoals(call);
  return describeGoalDetail(getGoal(list, row.id), [...row.snapshots.values()], list, call.today);
}

function saveChanges(call, row, changes) {
  const date = call.today;
  const amountCzk = (changes.recordedCzk ?? row.recordedCzk) - row.recordedCzk;
  if (amountCzk !== 0) row.entries.unshift({ id: row.entries.length + 1, date, amountCzk });
  const goal = loadGoalDetail(call, Object.assign(row, changes));
  row.snapshots.set(date, { date, savedCzk: goal.savedCzk });
  return goal;
}

function changeGoal(call, applyTransition) {
  const list = loadGoals(call);
  const state = { goal: getGoal(list, call.params.id), list, today: call.today };
  return saveChanges(call, getRow(call), applyTransition(state, call.body));
}

export const routes = [
  fakeRoute(endpoints.list, loadGoals),
  fakeRoute(endpoints.create, (call) => {
    const values = buildNewGoal(call.body, loadGoals(call), call.today);
    const row = { id: randomUUID(), userId: call.user.id, recordedCzk: 0, entries: [], snapshots: new Map() };
    call.api.table("goals").set(row.id, row);
    return saveChanges(call, row, values);
  }),
  fakeRoute(endpoints.get, (call) => loadGoalDetail(call, getRow(call))),
  fakeRoute(endpoints.update, (call) => changeGoal(call, applyEdit)),
  fakeRoute(endpoints.archive, (call) => changeGoal(call, applyArchive)),
  fakeRoute(endpoints.restore, (call) => changeGoal(call, applyRestore)),
  fakeRoute(endpoints.delete, (call) => void call.api.table("goals").delete(getRow(call).id)),
  fakeRoute(endpoints.addEntry, (call) => changeGoal(call, applyEntry)),
  fakeRoute(endpoints.listEntries, (call) => wholeList(getRow(call).entries)),
];
