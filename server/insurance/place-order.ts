import { eq } from "drizzle-orm";
import { policyConsents, quotes } from "@/drizzle/schema/insurance";
import { loadUser, lockUser, updateUser } from "@/server/accounts";
import { addCashback } from "@/server/cashback";
import { storeFile } from "@/server/core/files";
import type { Scope } from "@/server/core/services";
import { addWork } from "@/server/queue";
import { requireAdult } from "@/shared/accounts";
import type { Language } from "@/shared/core/language";
import type { Policy } from "@/shared/insurance";
import { getAssetChoice, getDefinition } from "@/shared/insurance/answers";
import { assertOfferIsValid } from "@/shared/insurance/offer";
import {
  assertHolderMatchesAnswers,
  assertOrderIsRepeatable,
  assertTravellersAreNamed,
  CONSENT_KINDS,
  CONSENT_TEXTS,
  type Holder,
  type Order,
} from "@/shared/insurance/order";
import { buildPendingPolicy } from "@/shared/insurance/policy-changes";
import { renderAdviceRecord } from "./advice-record";
import { formatPolicyTitle } from "./describe-policy";
import { saveInsuredAsset } from "./insured-asset";
import { loadOffer, type OfferWithQuote } from "./offers";
import { insertPolicy, loadPolicy, POLICY_WORK_KIND, presentPolicy } from "./policies";
import { mailArchive } from "./policy-mail";

/** Copies `holder` into the account's empty fields, so that the next form is prefilled. */
async function completePersonalData(scope: Scope, userId: string, holder: Holder): Promise<void> {
  const user = await loadUser(scope, userId);
  if (user.fullName !== holder.fullName) return;
  await updateUser(scope, userId, {
    birthDate: user.birthDate ?? holder.birthDate,
    phone: user.phone ?? holder.phone,
    address: user.address ?? holder.address,
  });
}

/** Stores the asset's id in the quote, so that ordering another of its offers creates no second asset. */
async function resolveAssetId(
  scope: Scope,
  userId: string,
  { id, category, answers, isListed }: OfferWithQuote["quote"],
): Promise<string | null> {
  const details = getDefinition(category).getAsset?.(answers);
  if (!details) return null;
  // An unlisted quote may repeat an old contract's sum insured, which is not the asset's value.
  const valueCzk = isListed ? details.valueCzk : null;
  const reference = { category, assetChoice: getAssetChoice(answers) };
  const assetId = await saveInsuredAsset(scope, userId, reference, { ...details, valueCzk });
  await scope.db
    .update(quotes)
    .set({ answers: { ...answers, assetId } })
    .where(eq(quotes.id, id));
  return assetId;
}

export async function placeOrder(
  scope: Scope,
  userId: string,
  order: Order,
  language: Language,
): Promise<Policy> {
  await lockUser(scope, userId);
  const offerWithQuote = await loadOffer(scope, userId, order.offerId);
  const { quote, offer, policyId } = offerWithQuote;
  if (policyId) {
    const existingPolicy = await loadPolicy(scope, userId, policyId);
    assertOrderIsRepeatable(existingPolicy);
    return presentPolicy(existingPolicy);
  }
  assertOfferIsValid(offer, scope.today);
  requireAdult(order.holder.birthDate, scope.today, "holder.birthDate");
  assertHolderMatchesAnswers(order.holder, quote.answers);
  assertTravellersAreNamed(order, quote.answers);

  const record = await renderAdviceRecord(scope, offerWithQuote, language, order);
  const policy = await insertPolicy(scope, {
    ...buildPendingPolicy(quote, offer),
    userId,
    application: order,
    assetId: await resolveAssetId(scope, userId, quote),
    fileIds: { record: await storeFile(scope, userId, record) },
  });
  await scope.db.insert(policyConsents).values(
    CONSENT_KINDS.map((kind) => ({
      userId,
      policyId: policy.id,
      kind,
      version: CONSENT_TEXTS[kind].version,
      isGranted: order.consents[kind],
      createdAt: scope.now,
    })),
  );

  const title = formatPolicyTitle(policy);
  await addCashback(scope, {
    userId,
    sourceType: "policy",
    sourceId: policy.id,
    title,
    amountCzk: policy.cashbackCzk,
  });
  await addWork(scope, {
    kind: POLICY_WORK_KIND,
    recordId: policy.id,
    clientId: userId,
    title,
    dueOn: quote.answers.startDate,
  });
  await completePersonalData(scope, userId, order.holder);
  // Act 170/2018 § 80 requires the record to be kept even when no contract follows.
  await mailArchive(scope, policy, "Záznam z jednání k objednávce", [record]);
  return presentPolicy(policy);
}
