export { type Consent, CONSENT_TITLES } from "./consents";
export { createDeletionBlockedError, type DataSummary } from "./deletion";
export { type Broker, privacyEndpoints } from "./endpoints";
