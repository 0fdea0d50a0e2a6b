import { eq, sql } from "drizzle-orm";
import { funds, riskAssessments } from "@/drizzle/schema/invest";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { loadFinances } from "@/server/health";
import type { investEndpoints, Proposal } from "@/shared/invest/endpoints";
import { ASSET_CLASSES } from "@/shared/invest/models";
import { type Assessment, assessSuitability } from "@/shared/invest/suitability";

const getFundsQuery = prepared((db) => db.select().from(funds).prepare("funds"));

const getAssessmentQuery = prepared((db) => {
  const { answers, scoredModelId, modelId, capReasons } = riskAssessments;
  return db
    .select({ answers, scoredModelId, modelId, capReasons })
    .from(riskAssessments)
    .where(eq(riskAssessments.userId, sql.placeholder("userId")))
    .prepare("risk_assessment");
});

export async function findAssessment({ db }: Scope, userId: string): Promise<Assessment | null> {
  const [assessment] = await getAssessmentQuery(db).execute({ userId });
  return assessment ?? null;
}

function getUnavailableReason({ services }: Scope, fundCount: number): Proposal["unavailableReason"] {
  if (!services.settings.BANK_ACCOUNT_IBAN) return "noBankAccount";
  return fundCount < ASSET_CLASSES.length ? "noFunds" : null;
}

export async function getProposal(scope: Scope, userId: string): Promise<Proposal> {
  const fundRows = await getFundsQuery(scope.db).execute();
  return {
    assessment: await findAssessment(scope, userId),
    funds: fundRows,
    unavailableReason: getUnavailableReason(scope, fundRows.length),
  };
}

export async function saveAnswers(call: Call<typeof investEndpoints.saveAnswers>): Promise<Proposal> {
  const { profile } = await loadFinances(call, call.user.id);
  const assessment = { ...assessSuitability(call.body, profile), assessedAt: call.now };
  await call.db
    .insert(riskAssessments)
    .values({ ...assessment, userId: call.user.id })
    .onConflictDoUpdate({ target: riskAssessments.userId, set: assessment });
  return getProposal(call, call.user.id);
}
