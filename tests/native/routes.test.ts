import { readdirSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createSampleRequest } from "@/dev/insurance/samples";
import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import { common } from "@/locales/en/common";
import { consultationEndpoints } from "@/shared/consultations";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { goalEndpoints } from "@/shared/goals";
import { insuranceEndpoints } from "@/shared/insurance";
import { investEndpoints } from "@/shared/invest";
import { mortgageEndpoints } from "@/shared/mortgage";
import { queueEndpoints } from "@/shared/queue";
import { addAsset } from "@/tests/fake-api/subjects/health";
import { addPolicy } from "@/tests/fake-api/subjects/insurance";
import { addInvestmentAccount } from "@/tests/fake-api/subjects/invest";
import { prepareApplication } from "@/tests/fake-api/subjects/mortgage";
import { QUESTION } from "@/tests/support/consultations";
import { GOAL_INPUT } from "@/tests/support/goals";
import { START_DATE } from "@/tests/support/insurance";
import { EXISTING_LOAN } from "@/tests/support/mortgage";
import { api, doesNotSee, newClient, open, openAs, settle } from "./app";

function createQuote(user) {
  return api.call(user, insuranceEndpoints.createQuote, {
    body: createSampleRequest("liability", START_DATE),
  });
}

function createOffer(user) {
  return createQuote(user).offers[0];
}

function createContract(user) {
  const { id } = api.call(user, contractEndpoints.create);
  return api.call(user, contractEndpoints.upload, { params: { id } });
}

function createContractWithReport(user) {
  const contract = createContract(user);
  const adviser = newClient({}, { role: "adviser" });
  const [params] = api.call(adviser, queueEndpoints.list).items;
  api.call(adviser, queueEndpoints.claim, { params });
  api.call(adviser, queueEndpoints.publish, { params });
  return contract;
}

function createRetrievalRequest(user) {
  const signature = [Array.from({ length: 60 }, (_, index) => [100 + 10 * index, 200 + 80 * (index % 2)])];
  const body = { provider: "Vltavín", fullName: user.fullName, birthDate: "1990-05-17", signature };
  return api.call(user, retrievalEndpoints.create, { body });
}

function createExistingMortgage(user) {
  return api.call(user, mortgageEndpoints.createExisting, { body: EXISTING_LOAN });
}

function createConsultation(user) {
  return api.call(user, consultationEndpoints.create, { body: QUESTION });
}

function createWorkItem(adviser) {
  createConsultation(newClient());
  return api.call(adviser, queueEndpoints.list).items[0];
}

function prepareAccountOpening(user) {
  api.call(user, investEndpoints.saveAnswers, { body: DYNAMIC_ANSWERS });
  return { query: "?modelId=balanced" };
}

/** The first matching prefix creates a route's data. It returns the dynamic segment as `id`, and any `query`. */
const SETUP_BY_PREFIX = {
  "/consultations": createConsultation,
  "/contracts/requests": createRetrievalRequest,
  "/contracts/[id]/report": createContractWithReport,
  "/contracts": createContract,
  "/goals": (user) => api.call(user, goalEndpoints.create, { body: GOAL_INPUT }),
  "/health": () => ({ id: "reserve" }),
  "/insurance": () => ({ id: "car" }),
  "/invest/open": prepareAccountOpening,
  "/invest": (user) => addInvestmentAccount(api, user, 10_000),
  "/learn": () => ({ id: "inflation" }),
  "/mortgage/[id]/refinance": createExistingMortgage,
  "/mortgage": (user) => prepareApplication(api, user),
  "/negotiation/offer": (user) => ({ query: `?caseId=${createExistingMortgage(user).id}` }),
  "/negotiation/rehearsal": () => ({ id: "refixing-letter" }),
  "/negotiation/tip": () => ({ id: "name-your-rate" }),
  "/negotiation": createExistingMortgage,
  "/offers/compare": (user) => ({ query: `?ids=${createOffer(user).id},${createOffer(user).id}` }),
  "/offers": createOffer,
  "/owned": (user) => addAsset(api, user.id, { kind: "car" }),
  "/policies": (user) => addPolicy(api, user.id, { source: "uploaded" }),
  "/quotes": createQuote,
  "/staff": createWorkItem,
  "/": () => ({}),
};

/** Converts "(app)/(tabs)/goals/index.tsx" to "/goals". */
function getRoutePattern(file: string) {
  return `/${file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, "")}`;
}

/** Returns the pathname that was opened. */
async function openRoute(file: string) {
  const pattern = getRoutePattern(file);
  if (file.startsWith("(auth)")) {
    await open(pattern);
    return pattern;
  }
  const user = newClient({}, { role: pattern.startsWith("/staff") ? "adviser" : "client" });
  const [, setUpRoute] = Object.entries(SETUP_BY_PREFIX).find(([prefix]) => pattern.startsWith(prefix));
  const { id, query = "" } = setUpRoute(user);
  const pathname = pattern.replace(/\[\w+\]/, id);
  await openAs(user, pathname + query);
  return pathname;
}

// Onboarding redirects a user who has a profile; acceptance check 1 opens it.
const routeFiles = readdirSync("app", { recursive: true, encoding: "utf8" }).filter(
  (file) => file.endsWith(".tsx") && !/_layout|\+not-found|onboarding/.test(file),
);

test.each(routeFiles)("%s renders its content", async (file) => {
  const pathname = await openRoute(file);
  await settle();

  expect(screen).toHavePathname(pathname);
  expect(screen.queryAllByLabelText(common.loading)).toHaveLength(0);
  for (const errorTitle of [common.crashed, common.notLoaded, common.missing.title]) doesNotSee(errorTitle);
});

test("an unknown path shows the not-found screen", async () => {
  await openAs(newClient(), "/unknown");

  expect(screen.getByText(common.missing.title)).toBeOnTheScreen();
});
