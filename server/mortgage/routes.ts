import { type Caller, route } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { Subject } from "@/server/core/subject";
import { wholeList } from "@/shared/core/endpoint";
import { type MortgageCase, mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { changeDocuments, changeIncome, changeLoan, changeOffer } from "@/shared/mortgage/steps";
import type { CaseChange } from "@/shared/mortgage/transitions";
import { createApplication, submitApplication, withdrawApplication } from "./applications";
import { listMortgageCases, loadMortgageCase, lockCase, updateCase } from "./cases";
import { approveApplication, closeApplication, reviewApplication, signApplication } from "./decisions";
import { listOffers, loadMortgageCards } from "./offers";
import { createExistingMortgage, deleteCase, updateExistingMortgage } from "./running-loans";

async function saveStep(
  call: Scope & { user: Caller; params: { id: string } },
  getChange: (current: MortgageCase) => CaseChange,
): Promise<MortgageCase> {
  const current = await lockCase(call, call.user.id, call.params.id);
  return updateCase(call, current.id, getChange(current));
}

export const mortgage: Subject = {
  routes: [
    route(endpoints.cards, async (call) => wholeList(await loadMortgageCards(call))),
    route(endpoints.list, async (call) => wholeList(await listMortgageCases(call, call.user.id))),
    route(endpoints.get, (call) => loadMortgageCase(call, call.user.id, call.params.id)),
    route(endpoints.offers, async (call) => wholeList(await listOffers(call, call.user.id, call.params.id))),
    route(endpoints.create, (call) => createApplication(call, call.user.id, call.body)),
    route(endpoints.createExisting, (call) => createExistingMortgage(call, call.user.id, call.body)),
    route(endpoints.updateExisting, (call) =>
      updateExistingMortgage(call, call.user.id, call.params.id, call.body),
    ),
    route(endpoints.saveLoan, (call) => saveStep(call, (current) => changeLoan(current, call.body))),
    route(endpoints.saveIncome, (call) => saveStep(call, (current) => changeIncome(current, call.body))),
    route(endpoints.saveOffer, async (call) => {
      const cards = await loadMortgageCards(call);
      return saveStep(call, (current) => changeOffer(current, call.body.offer, cards, call.today));
    }),
    route(endpoints.saveDocuments, (call) =>
      saveStep(call, (current) => changeDocuments(current, call.body)),
    ),
    route(endpoints.submit, (call) => submitApplication(call, call.user.id, call.params.id, call.body)),
    route(endpoints.withdraw, (call) => withdrawApplication(call, call.user.id, call.params.id)),
    route(endpoints.remove, (call) => deleteCase(call, call.user.id, call.params.id)),
    route(endpoints.review, reviewApplication),
    route(endpoints.approve, approveApplication),
    route(endpoints.sign, (call) => signApplication(call, call.body)),
    route(endpoints.close, (call) => closeApplication(call, call.body.reason)),
  ],
};
