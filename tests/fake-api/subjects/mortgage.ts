import { randomUUID } from "node:crypto";
import granatCard from "@/dev/rate-cards/bank-granat.json";
import jantarCard from "@/dev/rate-cards/bank-jantar.json";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { getCaseTitle, getLoanRequest, mortgageCardSchema, priceCards } from "@/shared/mortgage";
import { mortgageEndpoints as endpoints, MORTGAGE_WORK_KIND } from "@/shared/mortgage/endpoints";
import { presentCase, type StoredCase } from "@/shared/mortgage/mortgage-case";
import {
  buildApplication,
  buildExistingMortgage,
  buildRefinancing,
  changeRunningLoan,
  mapExistingInput,
  type NewCase,
} from "@/shared/mortgage/new-cases";
import { changeDocuments, changeIncome, changeLoan, changeOffer, submitCase } from "@/shared/mortgage/steps";
import { approveCase, assertDeletable, closeCase, signCase } from "@/shared/mortgage/transitions";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";
import { LOAN } from "@/tests/support/mortgage";
import { addCashback, confirmCashback, reverseCashback } from "./cashback";
import { financesOf } from "./health";
import { addWork, finishWork, holdWork, readWork } from "./queue";

export const MORTGAGE_CARDS = [granatCard, jantarCard].map((card) => mortgageCardSchema.parse(card));

function listCases(api: FakeApi, userId: string) {
  return api
    .rowsOf<StoredCase>("mortgages", userId)
    .map((row) => presentCase(row, api.today))
    .reverse();
}

export function getMortgageCase(api: FakeApi, userId: string, id: string) {
  return found(listCases(api, userId).find((mortgageCase) => mortgageCase.id === id));
}

function insertCase({ api, user }, values: NewCase) {
  const id = randomUUID();
  api.table("mortgages").set(id, { ...values, id, userId: user.id });
  return getMortgageCase(api, user.id, id);
}

function updateCase(api: FakeApi, userId: string, id: string, getChange) {
  const change = getChange(getMortgageCase(api, userId, id));
  Object.assign(api.table("mortgages").get(id), change);
  return getMortgageCase(api, userId, id);
}

function updateOwnCase({ api, user, params }, getChange) {
  return updateCase(api, user.id, params.id, getChange);
}

function updateClaimedCase(call, getChange) {
  const { clientId, recordId } = holdWork(call);
  return updateCase(call.api, clientId, recordId, getChange);
}

function finishClosedCase(api: FakeApi, closed) {
  reverseCashback(api, closed.id);
  finishWork(api, MORTGAGE_WORK_KIND, closed.id);
  return closed;
}

/** Completes steps 1 to 4 of a new application and returns its path parameters. */
export function prepareApplication(api: FakeApi, user) {
  const params = { id: api.call(user, endpoints.create, { body: LOAN }).id };
  api.call(user, endpoints.saveIncome, { params, body: { employment: "employee", monthlyIncome: 50_000 } });
  api.call(user, endpoints.saveOffer, { params, body: { offer: null } });
  api.call(user, endpoints.saveDocuments, { params, body: { documents: [], isDone: true } });
  return params;
}

export const routes = [
  fakeRoute(endpoints.cards, () => wholeList(MORTGAGE_CARDS)),
  fakeRoute(endpoints.list, ({ api, user }) => wholeList(listCases(api, user.id))),
  fakeRoute(endpoints.get, ({ api, user, params }) => getMortgageCase(api, user.id, params.id)),
  fakeRoute(endpoints.offers, ({ api, user, params, today }) =>
    wholeList(priceCards(MORTGAGE_CARDS, getLoanRequest(getMortgageCase(api, user.id, params.id), today))),
  ),
  fakeRoute(endpoints.create, (call) => {
    const { api, user, body } = call;
    if (!body.refinancesId) return insertCase(call, buildApplication(body));
    const source = getMortgageCase(api, user.id, body.refinancesId);
    return insertCase(call, buildRefinancing(body, source, listCases(api, user.id)));
  }),
  fakeRoute(endpoints.createExisting, (call) =>
    insertCase(call, buildExistingMortgage(mapExistingInput(call.body, call.today))),
  ),
  fakeRoute(endpoints.updateExisting, (call) =>
    updateOwnCase(call, (current) => changeRunningLoan(current, call.body, call.today)),
  ),
  fakeRoute(endpoints.saveLoan, (call) => updateOwnCase(call, (current) => changeLoan(current, call.body))),
  fakeRoute(endpoints.saveIncome, (call) =>
    updateOwnCase(call, (current) => changeIncome(current, call.body)),
  ),
  fakeRoute(endpoints.saveOffer, (call) =>
    updateOwnCase(call, (current) => changeOffer(current, call.body.offer, MORTGAGE_CARDS, call.today)),
  ),
  fakeRoute(endpoints.saveDocuments, (call) =>
    updateOwnCase(call, (current) => changeDocuments(current, call.body)),
  ),
  fakeRoute(endpoints.submit, (call) => {
    const { api, user, body, today } = call;
    const submitted = updateOwnCase(call, (current) => submitCase(current, body.note, today));
    const title = getCaseTitle(submitted).en;
    addCashback(api, {
      userId: user.id,
      title,
      sourceType: "mortgage",
      sourceId: submitted.id,
      amountCzk: submitted.cashbackCzk,
    });
    addWork(api, {
      kind: MORTGAGE_WORK_KIND,
      recordId: submitted.id,
      clientId: user.id,
      title,
      dueOn: today,
    });
    return submitted;
  }),
  fakeRoute(endpoints.withdraw, (call) => {
    const closure = { cause: "withdrawn", reason: null, closedOn: call.today } as const;
    return finishClosedCase(
      call.api,
      updateOwnCase(call, (current) => closeCase(current, closure)),
    );
  }),
  fakeRoute(endpoints.remove, ({ api, user, params }) => {
    assertDeletable(getMortgageCase(api, user.id, params.id));
    api.table("mortgages").delete(params.id);
  }),
  fakeRoute(endpoints.review, (call) => {
    const { clientId, recordId } = readWork(call);
    return {
      application: getMortgageCase(call.api, clientId, recordId),
      profile: financesOf(call.api, clientId).profile,
    };
  }),
  fakeRoute(endpoints.approve, (call) =>
    updateClaimedCase(call, (current) => approveCase(current, call.today)),
  ),
  fakeRoute(endpoints.sign, (call) => {
    const signed = updateClaimedCase(call, (current) => signCase(current, call.body, call.today));
    confirmCashback(call.api, signed.id, signed.cashbackCzk);
    finishWork(call.api, MORTGAGE_WORK_KIND, signed.id);
    return signed;
  }),
  fakeRoute(endpoints.close, (call) => {
    const closure = { cause: "adviser", reason: call.body.reason, closedOn: call.today } as const;
    return finishClosedCase(
      call.api,
      updateClaimedCase(call, (current) => closeCase(current, closure)),
    );
  }),
];
