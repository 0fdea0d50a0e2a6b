import { randomUUID } from "node:crypto";
import { planContent, rehearsalScripts } from "@/content/negotiation";
import { wholeList } from "@/shared/core/endpoint";
import { negotiationEndpoints as endpoints } from "@/shared/negotiation";
import { analyzeCase } from "@/shared/negotiation/facts";
import { applyMarkChanges, filterKnownMarks } from "@/shared/negotiation/marks";
import { assertOfferLimit } from "@/shared/negotiation/offers";
import { buildPlan } from "@/shared/negotiation/plan";
import { buildRehearsal } from "@/shared/negotiation/rehearsal-script";
import { listTips } from "@/shared/negotiation/tips";
import { fakeRoute, getOwnRow } from "@/tests/fake-api/fake-api";
import { getMortgageCase, MORTGAGE_CARDS } from "./mortgage";

function loadInput({ api, user, today }, caseId: string) {
  return {
    mortgageCase: getMortgageCase(api, user.id, caseId),
    offers: api.rowsOf("negotiationOffers", user.id).filter((offer) => offer.caseId === caseId),
    cards: MORTGAGE_CARDS,
    borrower: api.table("profiles").get(user.id) ?? null,
    fullName: user.fullName,
    today,
  };
}

function loadAnalysis(call) {
  return call.query.caseId ? analyzeCase(loadInput(call, call.query.caseId)) : null;
}

function listMarks({ api, user }) {
  return api.table("negotiationMarks").get(user.id) ?? [];
}

export const routes = [
  fakeRoute(endpoints.listTips, (call) =>
    wholeList(listTips(planContent.tips, loadAnalysis(call)?.facts ?? null, call.language)),
  ),
  fakeRoute(endpoints.listRehearsals, (call) =>
    wholeList(rehearsalScripts.map((script) => buildRehearsal(script, loadAnalysis(call), call.language))),
  ),
  fakeRoute(endpoints.getPlan, (call) =>
    buildPlan(loadInput(call, call.params.id), planContent, call.language),
  ),
  fakeRoute(endpoints.createOffer, (call) => {
    const { api, user, params, body, today } = call;
    assertOfferLimit(loadInput(call, params.id).offers.length);
    const offer = { ...body, id: randomUUID(), userId: user.id, caseId: params.id, enteredOn: today };
    api.table("negotiationOffers").set(offer.id, offer);
    return offer;
  }),
  fakeRoute(endpoints.updateOffer, (call) => Object.assign(getOwnRow(call, "negotiationOffers"), call.body)),
  fakeRoute(
    endpoints.deleteOffer,
    (call) => void call.api.table("negotiationOffers").delete(getOwnRow(call, "negotiationOffers").id),
  ),
  fakeRoute(endpoints.listMarks, (call) => wholeList(listMarks(call))),
  fakeRoute(endpoints.changeMarks, (call) => {
    const marks = filterKnownMarks(applyMarkChanges(listMarks(call), call.body.changes), planContent);
    call.api.table("negotiationMarks").set(call.user.id, marks);
    return wholeList(marks);
  }),
];
