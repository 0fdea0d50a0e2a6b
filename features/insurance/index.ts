export { ContactInsurerButton } from "./contact-insurer";
export { CATEGORY_ICONS } from "./icons";
export { OfferCard } from "./offer-card";
export { PolicyRow } from "./policy-row";
export { insuranceWork } from "./policy-work";
export { policiesQuery } from "./queries";
export { QuoteWizard } from "./quote-wizard";
export { useAssetOptions } from "./use-asset-options";
