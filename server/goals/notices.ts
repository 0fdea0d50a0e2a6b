import type { Scope } from "@/server/core/services";
import { dropReminders, type Notice, notifyUser, notifyAll } from "@/server/notifications";
import { addDays, type Day } from "@/shared/core/days";
import type { Goal } from "@/shared/goals";
import { getNextPayment } from "@/shared/goals/plan";

export function getGoalPath(goalId: string): string {
  return `/goals/${goalId}`;
}

function createReachedNotice(userId: string, goal: Goal): Notice {
  return {
    userId,
    topic: "goal",
    path: getGoalPath(goal.id),
    key: `goal-reached:${goal.id}:${goal.targetCzk}`,
    title: { cs: "Cíl je splněn", en: "You reached a goal" },
    body: {
      cs: `Na cíl „${goal.name}“ máte našetřeno. Gratulujeme!`,
      en: `You have saved enough for “${goal.name}”. Congratulations!`,
    },
  };
}

/** The future reminders of an active goal: its next payment and the day after `targetDate`. */
function createReminders(userId: string, goal: Goal, today: Day): Notice[] {
  const { dueDate } = getNextPayment(goal, today);
  const reminders = [
    {
      key: `goal-payment:${goal.id}:${dueDate}`,
      showOn: dueDate,
      title: { cs: "Je čas odložit peníze na cíl", en: "Time to add to your goal" },
      body: {
        cs: `Plán cíle „${goal.name}“ počítá s další částkou. Podívejte se, jak na tom jste.`,
        en: `The plan for “${goal.name}” expects its next amount. See how you are doing.`,
      },
    },
    {
      key: `goal-overdue:${goal.id}:${goal.targetDate}`,
      showOn: addDays(goal.targetDate, 1),
      // The inbox lists the title in advance, so it must not predict that the goal will be missed.
      title: { cs: "Je čas vyhodnotit cíl", en: "Time to review your goal" },
      body: {
        cs: `Termín cíle „${goal.name}“ uplynul. Zvolte nový a plán přepočítáme.`,
        en: `The date for “${goal.name}” has passed. Choose a new one and we will redo the plan.`,
      },
    },
  ];
  return reminders
    .filter(({ showOn }) => showOn > today)
    .map((reminder) => ({ ...reminder, userId, topic: "goal", path: getGoalPath(goal.id) }));
}

/** Replaces the goal's pending reminders with the notices of its current status. */
export async function syncNotices(scope: Scope, userId: string, goal: Goal): Promise<void> {
  await dropReminders(scope, userId, getGoalPath(goal.id));
  if (goal.status === "active") await notifyAll(scope, createReminders(userId, goal, scope.today));
  if (goal.status === "reached") await notifyUser(scope, createReachedNotice(userId, goal));
}
