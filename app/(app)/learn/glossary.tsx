export { GlossaryScreen as default } from "@/features/learn/glossary-screen";
