import type { TermSource } from "@/content/learn/types";

export const glossary: TermSource[] = [];
