import { type Caller, defineRoute } from "@/server/core/route";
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
import {
  createExistingMortgage,
  deleteCase,
  type MortgageListener,
  updateExistingMortgage,
} from "./running-loans";

async function saveStep(
  call: Scope & { user: Caller; params: { id: string } },
  getChange: (current: MortgageCase) => CaseChange,
): Promise<MortgageCase> {
  const current = await lockCase(call, call.user.id, call.params.id);
  return updateCase(call, current.id, getChange(current));
}

export function createMortgageSubject(listener: MortgageListener): Subject {
  return {
    routes: [
      defineRoute(endpoints.cards, async (call) => wholeList(await loadMortgageCards(call))),
      defineRoute(endpoints.list, async (call) => wholeList(await listMortgageCases(call, call.user.id))),
      defineRoute(endpoints.get, (call) => loadMortgageCase(call, call.user.id, call.params.id)),
      defineRoute(endpoints.offers, async (call) =>
        wholeList(await listOffers(call, call.user.id, call.params.id)),
      ),
      defineRoute(endpoints.create, (call) => createApplication(call, call.user.id, call.body)),
      defineRoute(endpoints.createExisting, (call) => createExistingMortgage(call, call.user.id, call.body)),
      defineRoute(endpoints.updateExisting, (call) =>
        updateExistingMortgage(call, call.user.id, call.params.id, call.body, listener),
      ),
      defineRoute(endpoints.saveLoan, (call) => saveStep(call, (current) => changeLoan(current, call.body))),
      defineRoute(endpoints.saveIncome, (call) =>
        saveStep(call, (current) => changeIncome(current, call.body)),
      ),
      defineRoute(endpoints.saveOffer, async (call) => {
        const cards = await loadMortgageCards(call);
        return saveStep(call, (current) => changeOffer(current, call.body.offer, cards, call.today));
      }),
      defineRoute(endpoints.saveDocuments, (call) =>
        saveStep(call, (current) => changeDocuments(current, call.body)),
      ),
      defineRoute(endpoints.submit, (call) =>
        submitApplication(call, call.user.id, call.params.id, call.body),
      ),
      defineRoute(endpoints.withdraw, (call) => withdrawApplication(call, call.user.id, call.params.id)),
      defineRoute(endpoints.remove, (call) => deleteCase(call, call.user.id, call.params.id, listener)),
      defineRoute(endpoints.review, reviewApplication),
      defineRoute(endpoints.approve, approveApplication),
      defineRoute(endpoints.sign, (call) => signApplication(call, call.body)),
      defineRoute(endpoints.close, (call) => closeApplication(call, call.body.reason)),
    ],
  };
}
