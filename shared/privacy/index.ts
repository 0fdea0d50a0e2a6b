export { type Consent, CONSENT_TITLES } from "./consents";
export { createDeletionBlockedError, type DataSummary, DELETION_WORK_KIND } from "./deletion";
export { type Broker, privacyEndpoints } from "./endpoints";
