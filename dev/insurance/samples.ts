import type { Actor } from "@/dev/actor";
import { renderPdf } from "@/server/core/pdf";
import { addDays, addYears, type Day } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { type Category, type DraftAnswers, insuranceEndpoints, type Policy } from "@/shared/insurance";
import { findRecommendedOffer } from "@/shared/insurance/offer";
import type { Holder } from "@/shared/insurance/order";
import { queueEndpoints } from "@/shared/queue";

const SAMPLE_AGE = 34;

const SAMPLE_ANSWERS: Record<Category, DraftAnswers> = {
  car: {
    model: "Škoda Octavia",
    plate: "1AB 2345",
    year: 2019,
    valueCzk: 280_000,
    fuel: "petrol",
    powerKw: 110,
    usage: "private",
    mileage: "medium",
    driverAge: SAMPLE_AGE,
    postcode: "602 00",
    insuredYears: 10,
    claimCount: 0,
  },
  property: {
    kind: "flat",
    isOwner: true,
    street: "Lipová 14",
    postcode: "602 00",
    floorArea: 60,
    construction: "brick",
    isOccupied: true,
    isNearWater: false,
    isSecured: true,
    claimCount: 0,
    valueCzk: 6_000_000,
  },
  liability: {
    householdSize: 3,
    hasChildren: true,
    hasPets: false,
    isTenant: false,
    doesSports: true,
    claimCount: 0,
  },
  travel: { destination: "HR", travellers: [{ age: SAMPLE_AGE }] },
  life: {
    age: SAMPLE_AGE,
    occupation: "office",
    doesRiskySports: false,
    heightCm: 170,
    weightKg: 66,
    isSmoker: false,
    hasIllness: false,
    dependants: 1,
    monthlyIncome: 46_000,
    monthlyExpenses: 41_000,
    debts: 2_500_000,
    savings: 60_000,
  },
};

export const ALL_CONSENTS = { terms: true, dataSharing: true, electronicDelivery: true };
export const SAMPLE_ACCOUNT = "19-2000145399/0800";

export interface SampleRequest {
  category: Category;
  answers: DraftAnswers;
}

/** A trip lasts eight days unless `overrides` has an `endDate`. */
export function createSampleRequest(
  category: Category,
  startDate: Day,
  overrides: DraftAnswers = {},
): SampleRequest {
  const dates = { startDate, ...(category === "travel" && { endDate: addDays(startDate, 7) }) };
  return { category, answers: { ...SAMPLE_ANSWERS[category], ...dates, ...overrides } };
}

export function createSampleHolder({ user }: Pick<Actor, "user">, startDate: Day): Holder {
  return {
    fullName: user.fullName,
    birthDate: user.birthDate ?? addYears(startDate, -SAMPLE_AGE),
    phone: user.phone ?? "601 123 456",
    address: user.address ?? { street: "Lipová 14", city: "Brno", postcode: "602 00" },
  };
}

export async function orderOffer(client: Actor, offerId: string): Promise<Policy> {
  const { startDate } = await client.call(insuranceEndpoints.getOffer, { params: { id: offerId } });
  const body = { offerId, holder: createSampleHolder(client, startDate), consents: ALL_CONSENTS };
  return client.call(insuranceEndpoints.orderPolicy, { body, language: client.user.language });
}

export async function orderRecommendedOffer(client: Actor, request: SampleRequest): Promise<Policy> {
  const { offers } = await client.call(insuranceEndpoints.createQuote, { body: request });
  return orderOffer(client, found(findRecommendedOffer(offers)).id);
}

async function findListedItemId(adviser: Actor, policyId: string, cursor?: string): Promise<string> {
  const { items, nextCursor } = await adviser.call(queueEndpoints.list, { query: { cursor } });
  const item = items.find(({ recordId }) => recordId === policyId);
  return item?.id ?? findListedItemId(adviser, policyId, found(nextCursor));
}

export function renderSampleContract(contractNumber: string): Promise<FileContent> {
  return renderPdf({
    fileName: `pojistka-${contractNumber}`,
    language: "cs",
    title: `Pojistka č. ${contractNumber}`,
    blocks: [{ paragraph: "Ukázkový dokument smyšlené pojišťovny." }],
  });
}

/** Claims the policy's work item, sends the application and activates the policy. */
export async function activatePolicy(
  adviser: Actor,
  policyId: string,
  contractNumber = "7700123456",
): Promise<Policy> {
  const params = { id: await findListedItemId(adviser, policyId) };
  await adviser.call(queueEndpoints.claim, { params });
  const { startDate } = await adviser.call(insuranceEndpoints.sendApplication, { params });
  return adviser.call(insuranceEndpoints.activatePolicy, {
    params,
    body: {
      contractNumber,
      account: SAMPLE_ACCOUNT,
      variableSymbol: contractNumber,
      dueOn: found(startDate),
    },
    files: [await renderSampleContract(contractNumber)],
  });
}
