export { LearnScreen as default } from "@/features/learn/overview/learn-screen";
