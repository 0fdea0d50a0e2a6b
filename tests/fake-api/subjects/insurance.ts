import { randomUUID } from "node:crypto";
import { addDays } from "@/shared/core/days";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import {
  CATEGORIES,
  findInsuredAsset,
  getDefinition,
  insuranceEndpoints as endpoints,
  type Policy,
  policySchema,
} from "@/shared/insurance";
import { assertStartDateIsValid, getAssetChoice, renewAnswers } from "@/shared/insurance/answers";
import { describeAnswers } from "@/shared/insurance/describe-answers";
import { assertOfferIsValid, calculateValidUntil, formatPlanName } from "@/shared/insurance/offer";
import { assertCanActivate, assertCanLapse, assertTransition } from "@/shared/insurance/policy";
import { buildActivation, buildCancellation, buildPendingPolicy } from "@/shared/insurance/policy-changes";
import { presentOfferDetail, presentPlan, presentQuote } from "@/shared/insurance/present-offer";
import { rankCards } from "@/shared/insurance/rating";
import { assertCanWithdraw } from "@/shared/insurance/termination";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";
import { readSampleCards } from "@/tests/support/insurance";
import { addCashback, confirmCashback, reverseCashback } from "./cashback";
import { financesOf } from "./health";
import { addWork, finishWork, holdWork, readWork } from "./queue";

// The fake's calendar has no weekends or holidays.

const PDF_FILE = { name: "document.pdf", mediaType: "application/pdf", bytes: new Uint8Array(4) };
const NULL_POLICY_FIELDS = Object.fromEntries(Object.keys(policySchema.shape).map((name) => [name, null]));

export function addPolicy(api: FakeApi, userId: string, overrides: Partial<Policy> = {}): Policy {
  const policy = {
    ...NULL_POLICY_FIELDS,
    id: randomUUID(),
    userId,
    category: "liability",
    source: "uploaded",
    status: "active",
    provider: "Tisovka",
    limits: {},
    deductibles: {},
    cashbackCzk: 0,
    documents: [],
    createdOn: api.today,
    ...overrides,
  };
  api.table("policies").set(policy.id, policy);
  return policy;
}

const listQuotes = ({ api, user }) => api.rowsOf("quotes", user.id);
const listPolicies = ({ api, user }) => api.rowsOf("policies", user.id);
const getPolicy = (call) => found(listPolicies(call).find(({ id }) => id === call.params.id));
const getItemPolicy = ({ api }, item) => api.table("policies").get(item.recordId);
const findAssetId = ({ api, user }, category, assetChoice) =>
  findInsuredAsset(financesOf(api, user.id), category, assetChoice)?.id ?? null;

function getOffer(call, offerId) {
  const quote = found(listQuotes(call).find(({ offers }) => offers.some(({ id }) => id === offerId)));
  const policy = listPolicies(call).find((candidate) => candidate.offerId === offerId);
  return { quote, policy, offer: quote.offers.find(({ id }) => id === offerId) };
}

function createQuote({ api, user, today, language }, { category, answers }) {
  assertStartDateIsValid(answers, today);
  const { calculateNeeds, buildRisk } = getDefinition(category);
  const risk = buildRisk(answers);
  const offers = rankCards(readSampleCards(category), risk).map(({ card, premium }) => ({
    id: randomUUID(),
    card,
    premium,
    validUntil: calculateValidUntil(today, answers.startDate, card.validUntil),
  }));
  const quote = {
    id: randomUUID(),
    userId: user.id,
    category,
    answers,
    needs: calculateNeeds(answers),
    risk,
    offers,
  };
  api.table("quotes").set(quote.id, quote);
  return presentQuote(quote, offers, language);
}

function orderPolicy(call) {
  const { api, user, today, body } = call;
  const { quote, offer, policy: existingPolicy } = getOffer(call, body.offerId);
  if (existingPolicy) return existingPolicy;
  assertOfferIsValid(offer, today);
  const assetId = findAssetId(call, quote.category, getAssetChoice(quote.answers));
  const policy = addPolicy(api, user.id, {
    ...buildPendingPolicy(quote, offer),
    assetId,
    documents: ["record"],
    quote,
  });
  const title = policy.provider;
  addCashback(api, {
    userId: user.id,
    sourceType: "policy",
    sourceId: policy.id,
    title,
    amountCzk: policy.cashbackCzk,
  });
  addWork(api, { kind: "policy", recordId: policy.id, clientId: user.id, title, dueOn: policy.startDate });
  return policy;
}

function terminatePolicy({ api }, policy, changes) {
  assertTransition(policy, changes.status);
  reverseCashback(api, policy.id);
  finishWork(api, "policy", policy.id);
  return Object.assign(policy, changes);
}

export const routes = [
  fakeRoute(endpoints.listPlans, () =>
    wholeList(CATEGORIES.flatMap(readSampleCards).map((card) => presentPlan(card))),
  ),
  fakeRoute(endpoints.createQuote, (call) => createQuote(call, call.body)),
  fakeRoute(endpoints.getQuote, (call) => {
    const quote = found(listQuotes(call).find(({ id }) => id === call.params.id));
    return presentQuote(quote, quote.offers, call.language);
  }),
  fakeRoute(endpoints.listOffers, (call) => {
    const quote = listQuotes(call).findLast(({ category }) => category === call.query.category);
    return wholeList(quote ? presentQuote(quote, quote.offers, call.language).offers : []);
  }),
  fakeRoute(endpoints.getOffer, (call) => {
    const { quote, offer, policy } = getOffer(call, call.params.id);
    return presentOfferDetail(quote, offer, {
      language: call.language,
      nextWorkingDay: addDays(call.today, 1),
      policyId: policy?.id ?? null,
    });
  }),
  fakeRoute(endpoints.repriceOffer, (call) => {
    const { quote: previous, offer } = getOffer(call, call.params.id);
    const quote = createQuote(call, { ...previous, answers: renewAnswers(previous.answers, call.today) });
    return {
      quote,
      offerId: quote.offers.find((candidate) => formatPlanName(candidate) === formatPlanName(offer.card)).id,
    };
  }),
  ...[endpoints.getOfferRecord, endpoints.getDocument, endpoints.getApplicationDocument].map((endpoint) =>
    fakeRoute(endpoint, () => PDF_FILE),
  ),

  fakeRoute(endpoints.listPolicies, (call) => wholeList(listPolicies(call).reverse())),
  fakeRoute(endpoints.orderPolicy, orderPolicy),
  fakeRoute(endpoints.cancelPolicy, (call) =>
    terminatePolicy(call, getPolicy(call), buildCancellation(getPolicy(call), call.today)),
  ),
  fakeRoute(endpoints.withdrawFromPolicy, (call) => {
    assertCanWithdraw(getPolicy(call), call.today);
    return terminatePolicy(call, getPolicy(call), { status: "cancelled", cancellationType: "withdrawal" });
  }),
  fakeRoute(endpoints.addUploadedPolicy, (call) =>
    addPolicy(call.api, call.user.id, {
      ...call.body,
      assetId: findAssetId(call, call.body.category, call.body.assetId),
    }),
  ),
  fakeRoute(endpoints.updateUploadedPolicy, (call) => Object.assign(getPolicy(call), call.body)),
  fakeRoute(
    endpoints.deleteUploadedPolicy,
    (call) => void call.api.table("policies").delete(getPolicy(call).id),
  ),

  fakeRoute(endpoints.getApplication, (call) => {
    const policy = getItemPolicy(call, readWork(call));
    return { policy, holder: [], answers: describeAnswers(policy.quote, call.language), wantsPaper: false };
  }),
  fakeRoute(endpoints.sendApplication, (call) =>
    Object.assign(getItemPolicy(call, holdWork(call)), { sentOn: call.today }),
  ),
  fakeRoute(endpoints.activatePolicy, (call) => {
    const policy = getItemPolicy(call, holdWork(call));
    assertCanActivate(policy);
    confirmCashback(call.api, policy.id);
    finishWork(call.api, "policy", policy.id);
    return Object.assign(
      policy,
      buildActivation(policy, call.body, call.today, (day) => day),
    );
  }),
  fakeRoute(endpoints.rejectPolicy, (call) =>
    terminatePolicy(call, getItemPolicy(call, holdWork(call)), {
      status: "rejected",
      statusReason: call.body.reason,
    }),
  ),
  fakeRoute(endpoints.recordLapse, (call) => {
    const policy = getItemPolicy(call, readWork(call));
    assertCanLapse(policy);
    return terminatePolicy(call, policy, {
      status: "cancelled",
      cancellationType: "lapse",
      statusReason: call.body.reason,
    });
  }),
];
