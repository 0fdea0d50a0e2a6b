import { and, eq, ne } from "drizzle-orm";
import { type ContractRow, contracts } from "@/drizzle/schema/contracts";
import { policies } from "@/drizzle/schema/insurance";
import type { Scope } from "@/server/core/services";
import { createUploadedPolicy, deleteUploadedPolicy, updateUploadedPolicy } from "@/server/insurance";
import { deleteContractMortgage, saveContractMortgage } from "@/server/mortgage";
import type { Confirmation } from "@/shared/contracts/contract";
import { type ContractDetails, getLimits } from "@/shared/contracts/details";
import { isSameContract } from "@/shared/contracts/matching";
import { brokenRule, found } from "@/shared/core/refusal";
import { type Policy, type UploadedPolicyInput, uploadedPolicySchema } from "@/shared/insurance";
import { toMortgageFigures } from "./mortgage-figures";
import { findInstitution } from "./reading/provider";

// A confirmed contract is mirrored as a policy or a mortgage case. Several contracts can share one.

type HeldPolicy = Pick<
  Policy,
  | "id"
  | "category"
  | "source"
  | "status"
  | "provider"
  | "contractNumber"
  | "assetId"
  | "limits"
  | "premium"
  | "startDate"
>;
type Links = Pick<ContractRow, "policyId" | "mortgageCaseId">;
type LinkChoice = Pick<Confirmation, "policyId" | "assetId">;

function listPolicies({ db }: Scope, userId: string): Promise<HeldPolicy[]> {
  const { id, category, source, status, provider, contractNumber, assetId, limits, premium, startDate } =
    policies;
  return db
    .select({ id, category, source, status, provider, contractNumber, assetId, limits, premium, startDate })
    .from(policies)
    .where(eq(policies.userId, userId));
}

function toIdentity({
  provider,
  contractNumber,
}: Pick<ContractDetails, "provider" | "contractNumber">): Pick<
  ContractDetails,
  "provider" | "contractNumber"
> {
  return { contractNumber, provider: findInstitution(provider ?? "")?.name ?? provider };
}

/** The policy that the contract is linked to, or else the one with the same provider and number. */
export async function findHeldPolicy(
  scope: Scope,
  { userId, policyId, details }: ContractRow,
): Promise<HeldPolicy | undefined> {
  if (!details.category) return undefined;
  const candidates = (await listPolicies(scope, userId)).filter(
    ({ category }) => category === details.category,
  );
  const linkedPolicy = candidates.find(({ id }) => id === policyId);
  const sameNumberPolicy = candidates.find(
    (policy) => policy !== linkedPolicy && isSameContract(toIdentity(policy), toIdentity(details)),
  );
  // A corrected number can reveal that the policy created from this contract duplicates another.
  return linkedPolicy?.source === "app" ? linkedPolicy : (sameNumberPolicy ?? linkedPolicy);
}

async function loadChosenPolicy(
  scope: Scope,
  { userId, details }: ContractRow,
  policyId: string,
): Promise<HeldPolicy> {
  const policy = found((await listPolicies(scope, userId)).find(({ id }) => id === policyId));
  if (policy.category === details.category) return policy;
  const wording = {
    cs: "Vybraná pojistka je jiného druhu než tato smlouva.",
    en: "That policy is of a different kind from this contract.",
  };
  throw brokenRule("policy_category", wording, "policyId");
}

/** `joinedPolicy` supplies the figures that a newly joined contract lacks. */
function toPolicyInput(
  details: ContractDetails,
  assetId: string | null,
  joinedPolicy?: HeldPolicy,
): UploadedPolicyInput {
  // A confirmed contract that insures only the contents must not count as cover for the building.
  const defaultLimits = details.contents ? { building: 0 } : {};
  return uploadedPolicySchema.parse({
    ...details,
    assetId,
    premium: details.premium ?? joinedPolicy?.premium,
    startDate:
      details.startDate ?? (details.endDate ? null : (joinedPolicy?.startDate ?? details.renewalDate)),
    limits: { ...defaultLimits, ...joinedPolicy?.limits, ...getLimits(details) },
  });
}

async function savePolicy(scope: Scope, contract: ContractRow, choice: LinkChoice): Promise<string> {
  const { userId, details } = contract;
  const policy = choice.policyId
    ? await loadChosenPolicy(scope, contract, choice.policyId)
    : await findHeldPolicy(scope, contract);
  if (!policy) return (await createUploadedPolicy(scope, userId, toPolicyInput(details, choice.assetId))).id;
  // The figures of a policy taken out in the app come from the insurer, so a document never changes them.
  if (policy.source === "uploaded") {
    const joinedPolicy = policy.id === contract.policyId ? undefined : policy;
    await updateUploadedPolicy(
      scope,
      userId,
      policy.id,
      toPolicyInput(details, choice.assetId ?? policy.assetId, joinedPolicy),
    );
  }
  return policy.id;
}

async function saveMortgage(
  scope: Scope,
  { userId, mortgageCaseId, details }: ContractRow,
  previousDetails: ContractDetails,
): Promise<string> {
  const figures = toMortgageFigures(details);
  const previousFigures = toMortgageFigures(previousDetails);
  return (await saveContractMortgage(scope, userId, mortgageCaseId, figures, previousFigures)).id;
}

/** Deletes each of the contract's linked records that is not in `keptLinks` and that no other contract shares. */
export async function removeLinkedRecords(
  scope: Scope,
  contract: ContractRow,
  keptLinks?: Links,
): Promise<void> {
  const { id, userId, policyId, mortgageCaseId } = contract;
  const isOrphaned = async (column: keyof Links, recordId: string): Promise<boolean> =>
    recordId !== keptLinks?.[column] &&
    (await scope.db.$count(contracts, and(eq(contracts[column], recordId), ne(contracts.id, id)))) === 0;

  if (mortgageCaseId && (await isOrphaned("mortgageCaseId", mortgageCaseId)))
    await deleteContractMortgage(scope, userId, mortgageCaseId);
  if (!policyId || !(await isOrphaned("policyId", policyId))) return;
  const isUploaded = await scope.db.$count(
    policies,
    and(eq(policies.id, policyId), eq(policies.source, "uploaded")),
  );
  if (isUploaded) await deleteUploadedPolicy(scope, userId, policyId);
}

/** Creates, joins or updates the policy or mortgage case that matches the contract's details. */
export async function saveLinkedRecords(
  scope: Scope,
  contract: ContractRow,
  previousDetails: ContractDetails,
  choice: LinkChoice,
): Promise<Links> {
  const { type } = contract.details;
  const links = {
    policyId: type === "insurance" ? await savePolicy(scope, contract, choice) : null,
    mortgageCaseId: type === "mortgage" ? await saveMortgage(scope, contract, previousDetails) : null,
  };
  await removeLinkedRecords(scope, contract, links);
  return links;
}
