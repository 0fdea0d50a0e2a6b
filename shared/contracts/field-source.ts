import * as z from "zod";
import { type ContractDetails, fieldNameSchema } from "./details";

/** Where in the document the reader found a field. */
const fieldSourceSchema = z.object({
  page: z.int(),
  quote: z.string(),
  /** In fractions of the page width, on both axes. */
  box: z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() }),
  isUncertain: z.boolean(),
});
export type FieldSource = z.infer<typeof fieldSourceSchema>;

export const fieldSourcesSchema = z.partialRecord(fieldNameSchema, fieldSourceSchema);
export type FieldSources = z.infer<typeof fieldSourcesSchema>;

export interface Extraction {
  details: Partial<ContractDetails>;
  sources: FieldSources;
}

/** How many of provider, number, start and main amount were found. */
export function countKeyFields({ details }: Extraction): number {
  const mainAmount = details.premium ?? details.loanAmount ?? details.contribution;
  return [details.provider, details.contractNumber, details.startDate, mainAmount].filter(Boolean).length;
}
