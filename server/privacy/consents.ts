import { and, desc, eq, isNotNull } from "drizzle-orm";
import { retrievalRequests } from "@/drizzle/schema/contracts";
import { policies, policyConsents } from "@/drizzle/schema/insurance";
import { investmentAccounts } from "@/drizzle/schema/invest";
import { mortgageCases } from "@/drizzle/schema/mortgage";
import type { Call } from "@/server/core/route";
import { formatPolicyTitle } from "@/server/insurance";
import { presentCaseRow } from "@/server/mortgage";
import { isRequestOpen } from "@/shared/contracts";
import { pragueDay } from "@/shared/core/days";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { isPolicyOpen } from "@/shared/insurance";
import { getCaseTitle, isAwaitingDecision } from "@/shared/mortgage";
import type { Consent, privacyEndpoints } from "@/shared/privacy";
import { consentSchema } from "@/shared/privacy/consents";

type ConsentsCall = Call<typeof privacyEndpoints.listConsents>;

const KIND_ORDER = consentSchema.shape.kind.options;
const INVESTMENT_ACCOUNT_TITLE = { cs: "Investiční účet", en: "Investment account" };
const APPLICATION_LABEL = { cs: "Žádost o pojištění", en: "Application" };
const CONTRACT_NUMBER_LABEL = { cs: "Smlouva č.", en: "Contract no." };

function formatContractNumber(contractNumber: string | null, language: Language): string | null {
  return contractNumber ? `${CONTRACT_NUMBER_LABEL[language]} ${contractNumber}` : null;
}

async function listPolicyConsents({ db, user, language }: ConsentsCall): Promise<Consent[]> {
  const { category, provider, status, contractNumber } = policies;
  const rows = await db
    .select({ consent: policyConsents, policy: { category, provider, status, contractNumber } })
    .from(policyConsents)
    .innerJoin(policies, eq(policies.id, policyConsents.policyId))
    .where(and(eq(policyConsents.userId, user.id), eq(policyConsents.isGranted, true)))
    .orderBy(desc(policies.position));
  return rows.map(({ consent, policy }) => ({
    kind: consent.kind,
    recordId: consent.policyId,
    recordTitle: formatPolicyTitle(policy)[language],
    recordDetail: formatContractNumber(policy.contractNumber, language) ?? APPLICATION_LABEL[language],
    givenOn: pragueDay(consent.createdAt),
    withdrawnOn: consent.withdrawnAt && pragueDay(consent.withdrawnAt),
    canWithdraw: consent.kind === "electronicDelivery" && !consent.withdrawnAt && isPolicyOpen(policy),
  }));
}

/** The consent is given by submitting the application, and withdrawn with it. */
async function listMortgageConsents({ db, user, language, today }: ConsentsCall): Promise<Consent[]> {
  const rows = await db
    .select()
    .from(mortgageCases)
    .where(and(eq(mortgageCases.userId, user.id), isNotNull(mortgageCases.submittedOn)));
  return rows.map((row) => {
    const mortgageCase = presentCaseRow(row, today);
    return {
      kind: "bankSharing",
      recordId: row.id,
      recordTitle: getCaseTitle(mortgageCase)[language],
      recordDetail: null,
      givenOn: found(row.submittedOn),
      withdrawnOn: row.closure?.cause === "withdrawn" ? row.closure.closedOn : null,
      canWithdraw: isAwaitingDecision(mortgageCase),
    };
  });
}

/** A withdrawal deletes the request with its signed consent, so none is listed as withdrawn. */
async function listRetrievalConsents({ db, user, language }: ConsentsCall): Promise<Consent[]> {
  const rows = await db.select().from(retrievalRequests).where(eq(retrievalRequests.userId, user.id));
  return rows.map((row) => ({
    kind: "retrieval",
    recordId: row.id,
    recordTitle: row.provider,
    recordDetail: formatContractNumber(row.contractNumber, language),
    givenOn: pragueDay(row.consentSignedAt),
    withdrawnOn: null,
    canWithdraw: isRequestOpen(row),
  }));
}

async function listInvestmentConsents({ db, user, language }: ConsentsCall): Promise<Consent[]> {
  const rows = await db.select().from(investmentAccounts).where(eq(investmentAccounts.userId, user.id));
  return rows.map((row) => ({
    kind: "investmentRisk",
    recordId: row.id,
    recordTitle: INVESTMENT_ACCOUNT_TITLE[language],
    recordDetail: null,
    givenOn: pragueDay(row.createdAt),
    withdrawnOn: null,
    canWithdraw: false,
  }));
}

function compareConsents(left: Consent, right: Consent): number {
  return (
    right.givenOn.localeCompare(left.givenOn) ||
    KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind)
  );
}

export async function listConsents(call: ConsentsCall): Promise<Consent[]> {
  const lists = await Promise.all([
    listPolicyConsents(call),
    listMortgageConsents(call),
    listRetrievalConsents(call),
    listInvestmentConsents(call),
  ]);
  return lists.flat().sort(compareConsents);
}
