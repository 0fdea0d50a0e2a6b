export { ReviewScreen as default } from "@/features/learn/quiz/review-screen";
