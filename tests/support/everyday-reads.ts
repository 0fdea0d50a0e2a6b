import { accountEndpoints } from "@/shared/accounts";
import { cashbackEndpoints } from "@/shared/cashback";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import type { Endpoint } from "@/shared/core/endpoint";
import { goalEndpoints } from "@/shared/goals";
import { healthEndpoints } from "@/shared/health";
import { insuranceEndpoints } from "@/shared/insurance";
import { investEndpoints } from "@/shared/invest";
import { learnEndpoints } from "@/shared/learn";
import { mortgageEndpoints } from "@/shared/mortgage";
import { notificationEndpoints } from "@/shared/notifications";

/** What the five tabs, the inbox, the lesson list and the mortgage overview load. */
export const EVERYDAY_READS: Endpoint[] = [
  accountEndpoints.me,
  healthEndpoints.profile,
  healthEndpoints.report,
  notificationEndpoints.inbox,
  cashbackEndpoints.overview,
  insuranceEndpoints.listPlans,
  insuranceEndpoints.listPolicies,
  mortgageEndpoints.list,
  mortgageEndpoints.cards,
  contractEndpoints.list,
  retrievalEndpoints.list,
  investEndpoints.getAccount,
  investEndpoints.getProposal,
  learnEndpoints.listLessons,
  learnEndpoints.getProgress,
  goalEndpoints.list,
];
