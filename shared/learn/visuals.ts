import * as z from "zod";
import type { Format } from "@/shared/core/format";
import { lessonText } from "./lesson-text";

export const unitSchema = z.enum(["czk", "percent", "number"]);
type Unit = z.infer<typeof unitSchema>;

export function formatQuantity(format: Format, value: number, unit: Unit): string {
  if (unit === "czk") return format.money(value);
  return unit === "percent" ? format.percent(value, 2) : format.number(value, 2);
}

/** The name of a Material icon. */
export const iconName = z.string();

const tone = z.enum(["primary", "success", "warning", "error", "muted"]);
const dataItem = z.object({ label: lessonText, value: z.number(), tone: tone.optional() });
const describedItem = z.object({ label: lessonText, detail: lessonText });

export const visualSchema = z.discriminatedUnion("kind", [
  /** A few amounts to compare. */
  z.object({ kind: z.literal("bars"), unit: unitSchema, items: z.array(dataItem).min(2).max(6) }),
  /** Parts of a whole. */
  z.object({ kind: z.literal("donut"), unit: unitSchema, items: z.array(dataItem).min(2).max(4) }),
  /** Year-end amounts. `firstYear` is the calendar year of the first value, or 0 to count from today. */
  z.object({
    kind: z.literal("line"),
    unit: z.literal("czk"),
    caption: lessonText,
    firstYear: z.int(),
    series: z
      .array(z.object({ label: lessonText, values: z.array(z.number()), isDashed: z.boolean().optional() }))
      .min(1)
      .max(3),
  }),
  /** One percentage a year, as columns above and below zero. */
  z.object({
    kind: z.literal("columns"),
    caption: lessonText,
    firstYear: z.int(),
    values: z.array(z.number()).min(2),
  }),
  /** 100 dots, of which `count` are highlighted. */
  z.object({ kind: z.literal("dots"), caption: lessonText, count: z.int().min(0).max(100), tone }),
  /** Layers that rest on each other, base first. */
  z.object({ kind: z.literal("pyramid"), items: z.array(describedItem).min(3).max(4) }),
  /** Two quantities that move in opposite directions. */
  z.object({ kind: z.literal("seesaw"), rising: lessonText, falling: lessonText }),
  /** A sequence of steps or events. */
  z.object({
    kind: z.literal("timeline"),
    items: z.array(describedItem.extend({ icon: iconName, tone: tone.optional() })).min(2),
  }),
  /** Two or three alternatives with their properties. */
  z.object({
    kind: z.literal("comparison"),
    items: z
      .array(z.object({ label: lessonText, icon: iconName, tone, points: z.array(lessonText).min(1) }))
      .min(2)
      .max(3),
  }),
]);
export type Visual = z.infer<typeof visualSchema>;
export type VisualOfKind<Kind extends Visual["kind"]> = Extract<Visual, { kind: Kind }>;
