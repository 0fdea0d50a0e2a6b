export type { Consultation, ConsultationTopic } from "./consultation";
export { consultationEndpoints } from "./endpoints";
