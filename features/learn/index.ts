export { LearnCard } from "./learn-card";
