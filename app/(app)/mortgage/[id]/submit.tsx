export { SubmissionScreen as default } from "@/features/mortgage/submission-screen";
