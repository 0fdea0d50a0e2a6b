import {
  activatePolicy,
  ALL_CONSENTS,
  createSampleHolder,
  createSampleRequest,
  orderRecommendedOffer,
} from "@/dev/insurance/samples";
import { healthEndpoints } from "@/shared/health";
import { insuranceEndpoints as endpoints } from "@/shared/insurance";
import { defineAccessCase } from "@/tests/api/access-case";
import { START_DATE } from "@/tests/support/insurance";

const QUOTE_REQUEST = createSampleRequest("liability", START_DATE);
const UPLOADED_POLICY = { category: "car", provider: "Tisovka" } as const;

const createQuote = (owner) => owner.call(endpoints.createQuote, { body: QUOTE_REQUEST });
const createOffer = async (owner) => (await createQuote(owner)).offers[0];
const createPolicy = (owner) => orderRecommendedOffer(owner, QUOTE_REQUEST);
const createUploadedPolicy = (owner) => owner.call(endpoints.addUploadedPolicy, { body: UPLOADED_POLICY });
const createCar = (owner) => owner.call(healthEndpoints.addAsset, { body: { kind: "car" } });
const buildRequest = ({ id }) => ({ params: { id } });

export const accessCases = [
  defineAccessCase(endpoints.createQuote, async (owner) => ({
    body: createSampleRequest("car", START_DATE, { assetId: (await createCar(owner)).id }),
  })),
  defineAccessCase(endpoints.getQuote, (owner) => createQuote(owner).then(buildRequest)),
  ...[endpoints.getOffer, endpoints.getOfferRecord, endpoints.repriceOffer].map((endpoint) =>
    defineAccessCase(endpoint, (owner) => createOffer(owner).then(buildRequest)),
  ),
  defineAccessCase(endpoints.orderPolicy, async (owner) => ({
    body: {
      offerId: (await createOffer(owner)).id,
      holder: createSampleHolder(owner, START_DATE),
      consents: ALL_CONSENTS,
    },
  })),
  defineAccessCase(endpoints.getDocument, async (owner) => ({
    params: { id: (await createPolicy(owner)).id, kind: "record" },
  })),
  defineAccessCase(endpoints.cancelPolicy, (owner) => createPolicy(owner).then(buildRequest)),
  defineAccessCase(endpoints.withdrawFromPolicy, async (owner, server) => ({
    ...buildRequest(await activatePolicy(await server.adviser(), (await createPolicy(owner)).id)),
    body: { fullName: owner.user.fullName },
  })),
  defineAccessCase(endpoints.addUploadedPolicy, async (owner) => ({
    body: { ...UPLOADED_POLICY, assetId: (await createCar(owner)).id },
  })),
  defineAccessCase(endpoints.updateUploadedPolicy, async (owner) => ({
    ...buildRequest(await createUploadedPolicy(owner)),
    body: UPLOADED_POLICY,
  })),
  defineAccessCase(endpoints.deleteUploadedPolicy, (owner) => createUploadedPolicy(owner).then(buildRequest)),
];
