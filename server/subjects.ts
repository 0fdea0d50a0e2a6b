import { accounts } from "./accounts";
import { cashback, cashbackSource } from "./cashback";
import { consultationActions, consultations } from "./consultations";
import { contractActions, contractMortgageListener, contractPolicyListener, contracts } from "./contracts";
import { forgetOldKeys } from "./core/idempotency";
import { forgetOldAttempts } from "./core/rate-limit";
import type { Subject } from "./core/subject";
import { goals } from "./goals";
import { health } from "./health";
import {
  createOfferListSubject,
  createUploadedPoliciesSubject,
  insurance,
  rateCardActions,
  rateCardExpiry,
} from "./insurance";
import { invest } from "./invest";
import { learn } from "./learn";
import { createMortgageSubject, listApplicationOffers } from "./mortgage";
import { negotiation } from "./negotiation";
import { notifications } from "./notifications";
import { createPayoutsSubject } from "./payouts";
import { deletionActions, privacy } from "./privacy";
import { createQueueSubject } from "./queue";

/** Every subject, in order. Where an earlier one must call a later one, the function is handed in here. */
export const subjects: Subject[] = [
  { routes: [], dueWork: [forgetOldKeys, forgetOldAttempts] },
  accounts,
  notifications,
  createQueueSubject({ ...consultationActions, ...contractActions, ...rateCardActions, ...deletionActions }),
  createPayoutsSubject(cashbackSource),
  cashback,
  health,
  consultations,
  learn,
  insurance,
  createOfferListSubject(listApplicationOffers),
  createUploadedPoliciesSubject(contractPolicyListener),
  rateCardExpiry,
  createMortgageSubject(contractMortgageListener),
  negotiation,
  contracts,
  invest,
  goals,
  privacy,
];
