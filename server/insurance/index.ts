export { createQuote, priceAnswers } from "./create-quote";
export { importRateCards } from "./import-rate-cards";
export { loadOffers } from "./offers";
export { listRateCards } from "./rate-cards";
export { insurance } from "./routes";
export { createUploadedPolicy, deleteUploadedPolicy, updateUploadedPolicy } from "./uploaded-policies";
