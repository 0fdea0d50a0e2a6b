export { QuestionnaireScreen as default } from "@/features/invest/questionnaire-screen";
