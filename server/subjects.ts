import { accounts } from "./accounts";
import { cashback } from "./cashback";
import { forgetOldKeys } from "./core/idempotency";
import { forgetOldAttempts } from "./core/rate-limit";
import type { Subject } from "./core/subject";
import { health } from "./health";
import { notifications } from "./notifications";
import { queue } from "./queue";

/** Every subject, in order. Where an earlier one must call a later one, the function is handed in here. */
export const subjects: Subject[] = [
  { routes: [], dueWork: [forgetOldKeys, forgetOldAttempts] },
  accounts,
  notifications,
  queue({}),
  cashback,
  health,
];
