export { AdviserActions, openConsultationForm } from "./adviser-actions";
export { ClientFinancesCard } from "./client-finances";
export { consultationWork } from "./consultation-work";
