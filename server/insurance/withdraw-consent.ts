import { and, eq } from "drizzle-orm";
import { policyConsents } from "@/drizzle/schema/insurance";
import type { Scope } from "@/server/core/services";
import { found } from "@/shared/core/refusal";
import { isPolicyOpen } from "@/shared/insurance";
import { lockPolicy, updatePolicy } from "./policies";
import { mailInsurer } from "./policy-mail";

/** Switches the policy to paper delivery. An insurer that already has the application is told by mail. */
export async function withdrawElectronicDelivery(
  scope: Scope,
  userId: string,
  policyId: string,
): Promise<void> {
  const policy = await lockPolicy(scope, userId, policyId);
  const application = found(policy.application);
  if (!application.consents.electronicDelivery) return;

  const consents = { ...application.consents, electronicDelivery: false };
  await updatePolicy(scope, policy, { application: { ...application, consents } });
  await scope.db
    .update(policyConsents)
    .set({ withdrawnAt: scope.now })
    .where(and(eq(policyConsents.policyId, policyId), eq(policyConsents.kind, "electronicDelivery")));
  if (policy.sentOn && isPolicyOpen(policy)) {
    await mailInsurer(scope, policy, `Změna doručování: ${application.holder.fullName}`, [
      "klient odvolal souhlas s elektronickým doručováním. Dokumenty mu prosím nadále posílejte v listinné podobě.",
    ]);
  }
}
